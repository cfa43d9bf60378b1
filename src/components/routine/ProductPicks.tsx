import type { ReactElement } from 'react';

import { BUDGET_LABELS } from '@domain/profile/labels';
import type { ProductPick, RoutineStep, StepType } from '@domain/routine/routine';

import { formatApproximatePrice } from '@/copy/routine';
import { useProAccess } from '@/hooks/useProAccess';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';

import { ProductArtwork } from '../artwork/ProductArtwork';
import { ProBadge } from '../Badge';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface PickRowProps {
  pick: ProductPick;
  stepType: StepType;
  /** The first pick is larger and lists its key ingredients. */
  isMain?: boolean;
}

export function PickRow({ pick, stepType, isMain }: PickRowProps): ReactElement {
  return (
    <Row gap="md" accessible>
      <ProductArtwork form={pick.form} stepType={stepType} size={isMain ? 56 : 44} />
      <Stack isFlexible>
        <Text variant="captionStrong" color="textSecondary">
          {`${pick.brand} · ${BUDGET_LABELS[pick.tier]}`}
        </Text>
        <Text variant={isMain ? 'calloutStrong' : 'small'}>{pick.name}</Text>
        {isMain && (
          <Text variant="caption" color="textSecondary">
            {pick.keyIngredients.join(' · ')}
          </Text>
        )}
      </Stack>
      <Stack align="flex-end">
        <Text variant="cardTitle">{formatApproximatePrice(pick.approxPrice, pick.currency)}</Text>
        <Text variant="caption" color="textSecondary">
          approx.
        </Text>
      </Stack>
    </Row>
  );
}

export function AlternativePicks({ step }: { step: RoutineStep }): ReactElement | null {
  const alternatives = step.picks.slice(1);
  if (alternatives.length === 0) return null;
  return (
    <Stack gap="md">
      <Text variant="label" color="textSecondary">
        At other prices
      </Text>
      {alternatives.map((pick) => (
        <PickRow key={pick.id} pick={pick} stepType={step.stepType} />
      ))}
    </Stack>
  );
}

export function LockedPick({ step }: { step: RoutineStep }): ReactElement {
  const styles = useStyles();
  const { runWithPro } = useProAccess();
  const label = `See your ${step.stepType} pick`;
  return (
    <Touchable
      accessibilityLabel={`${label}. Part of Pro`}
      onPress={() => void runWithPro('picks')}
      style={styles.locked}
    >
      <Stack isFlexible>
        <Text variant="small">{label}</Text>
      </Stack>
      <ProBadge />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  locked: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
}));
