import type { ReactElement } from 'react';

import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { OptionCard } from '../OptionCard';
import { Reveal } from '../Reveal';
import { Stack } from '../Stack';
import { Text } from '../Text';

export interface OptionDetails {
  icon: IconName;
  description: string;
}

interface OptionListProps<Value extends string> {
  accessibilityLabel: string;
  values: readonly Value[];
  labels: Record<Value, string>;
  details: Record<Value, OptionDetails>;
  value?: Value;
  onChange(value: Value): void;
}

/** A single choice among described options. */
export function OptionList<Value extends string>(props: OptionListProps<Value>): ReactElement {
  return (
    <Stack role="radiogroup" accessibilityLabel={props.accessibilityLabel} gap="md">
      {props.values.map((value, index) => {
        const label = props.labels[value];
        const { icon, description } = props.details[value];
        return (
          <Reveal key={value} index={index}>
            <OptionCard
              accessibilityLabel={`${label}. ${description}`}
              isSelected={value === props.value}
              onPress={() => props.onChange(value)}
            >
              <IconTile name={icon} />
              <Stack isFlexible>
                <Text variant="bodyStrong">{label}</Text>
                <Text variant="small" color="textSecondary">
                  {description}
                </Text>
              </Stack>
            </OptionCard>
          </Reveal>
        );
      })}
    </Stack>
  );
}
