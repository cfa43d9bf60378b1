import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { LiveActivityContent } from '@domain/widgets/liveActivityContent';
import type { WidgetContent, WidgetRing } from '@domain/widgets/widgetContent';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ProgressRing } from '@/components/ProgressRing';
import { Row, Stack } from '@/components/Stack';
import { Text, type TextProps } from '@/components/Text';
import { createThemedStyles, RADIUS, SPACING, useTheme, type ColorName } from '@/theme';

// These previews follow the native layouts in src/widgets.

const NARROW_WINDOW_WIDTH = 360;
const PERIOD_ICONS = { AM: 'sunny', PM: 'moon' } as const;

/** A preview has a fixed size, like the widget that it shows. */
function FixedText(props: TextProps): ReactElement {
  return <Text allowFontScaling={false} {...props} />;
}

function Ring({
  ring,
  size,
  color,
}: {
  ring: WidgetRing;
  size: number;
  color: ColorName;
}): ReactElement {
  return (
    <ProgressRing
      accessibilityLabel={ring.label}
      fraction={ring.fraction}
      size={size}
      strokeWidth={size / 10}
      color={color}
    >
      <Icon
        name={PERIOD_ICONS[ring.period]}
        size={size * 0.42}
        color={ring.fraction === 1 ? color : 'textSecondary'}
      />
    </ProgressRing>
  );
}

function Streak({ content, color }: { content: WidgetContent; color: ColorName }): ReactElement {
  return (
    <Row gap="xs">
      <Icon name={content.streak > 0 ? 'flame' : 'flame-outline'} size={14} color={color} />
      <FixedText variant="smallStrong" color={color} numberOfLines={1}>
        {content.caption}
      </FixedText>
    </Row>
  );
}

function Headline({
  content,
  variant,
}: {
  content: WidgetContent;
  variant: TextProps['variant'];
}): ReactElement {
  return (
    <Stack>
      <FixedText variant="label" color="textSecondary">
        {content.label}
      </FixedText>
      <FixedText variant={variant} numberOfLines={1} adjustsFontSizeToFit>
        {content.title}
      </FixedText>
    </Stack>
  );
}

export function HomeScreenPreview({ content }: { content: WidgetContent }): ReactElement {
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  return (
    <Card style={[styles.homeWidget, isNarrow && styles.narrowHomeWidget]}>
      <Stack isFlexible justify="space-between">
        <Streak content={content} color="accentText" />
        <Headline content={content} variant="subtitle" />
      </Stack>
      {content.rings.map((ring) => (
        <Stack key={ring.period} align="center" justify="center">
          <Ring ring={ring} size={isNarrow ? 44 : 54} color="accentText" />
          <FixedText variant="captionStrong" style={styles.ringLabel}>
            {ring.label}
          </FixedText>
          <FixedText variant="caption" color="textSecondary">
            {ring.status}
          </FixedText>
        </Stack>
      ))}
    </Card>
  );
}

export function LockScreenPreview({ content }: { content: WidgetContent }): ReactElement {
  const fractionSum = content.rings.reduce((sum, ring) => sum + ring.fraction, 0);
  return (
    <Row gap="xxl" justify="center">
      <Row gap="sm">
        <Stack gap="xs">
          {content.rings.map((ring) => (
            <Ring key={ring.period} ring={ring} size={27} color="text" />
          ))}
        </Stack>
        <Stack>
          <Headline content={content} variant="cardTitle" />
          <Streak content={content} color="text" />
        </Stack>
      </Row>
      <ProgressRing
        accessibilityLabel="Today"
        fraction={fractionSum / content.rings.length}
        size={58}
        color="text"
      >
        <Icon name="flame" size={12} />
        <FixedText variant="heading">{content.streak}</FixedText>
      </ProgressRing>
    </Row>
  );
}

export function LiveActivityPreview({ content }: { content: LiveActivityContent }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const getSegmentColor = (stepNumber: number): string => {
    if (stepNumber === content.stepNumber) return colors.text;
    return stepNumber < content.stepNumber ? colors.accent : colors.track;
  };
  return (
    <Stack gap="sm" style={styles.liveActivity}>
      <Row gap="xs">
        <Icon name={PERIOD_ICONS[content.period]} size={15} color="accent" />
        <FixedText variant="captionStrong" color="textSecondary" style={styles.routineTitle}>
          {content.routineTitle}
        </FixedText>
        <FixedText variant="captionStrong" color="textSecondary">
          {content.stepLabel}
        </FixedText>
      </Row>
      <FixedText variant="subtitle">{content.stepTitle}</FixedText>
      <Row gap="xs">
        {Array.from({ length: content.stepCount }, (_, index) => (
          <View
            key={index}
            style={[styles.segment, { backgroundColor: getSegmentColor(index + 1) }]}
          />
        ))}
      </Row>
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  homeWidget: { height: 140, flexDirection: 'row', padding: SPACING.lg },
  narrowHomeWidget: { height: 120, gap: SPACING.sm, padding: SPACING.md },
  ringLabel: { marginTop: SPACING.sm },
  liveActivity: {
    padding: SPACING.lg,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  routineTitle: { flex: 1 },
  segment: { flex: 1, height: 4, borderRadius: RADIUS.pill },
}));
