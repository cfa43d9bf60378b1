import { Capsule, HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityLayout } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { LiveActivityContent } from '@domain/widgets/liveActivityContent';

/**
 * Always dark, like the runner. The `widget` directive compiles this function to a string, so it
 * can use only its parameter and @expo/ui, and it repeats the theme's colours.
 */
export function IosLiveActivity(content: LiveActivityContent): LiveActivityLayout {
  'widget';
  const colors = {
    background: '#0A0B12',
    text: '#F0F1F3',
    textSecondary: '#A4A8B3',
    accent: '#3D90FF',
    track: '#303442',
  };

  function renderIcon(size: number): ReactElement {
    const symbol = content.period === 'AM' ? 'sun.max.fill' : 'moon.fill';
    return <Image systemName={symbol} size={size} color={colors.accent} />;
  }

  function renderCaption(text: string, color: string): ReactElement {
    return (
      <Text modifiers={[font({ size: 13, weight: 'semibold' }), foregroundStyle(color)]}>
        {text}
      </Text>
    );
  }

  function getSegmentColor(stepNumber: number): string {
    if (stepNumber === content.stepNumber) return colors.text;
    return stepNumber < content.stepNumber ? colors.accent : colors.track;
  }

  function renderStep(horizontalPadding: number): ReactElement {
    return (
      <VStack
        alignment="leading"
        spacing={10}
        modifiers={[padding({ horizontal: horizontalPadding })]}
      >
        <Text
          modifiers={[
            font({ size: 28, design: 'serif' }),
            foregroundStyle(colors.text),
            lineLimit(1),
            minimumScaleFactor(0.6),
          ]}
        >
          {content.stepTitle}
        </Text>
        <HStack spacing={4}>
          {Array.from({ length: content.stepCount }, (_, index) => (
            <Capsule
              key={index}
              modifiers={[foregroundStyle(getSegmentColor(index + 1)), frame({ height: 4 })]}
            />
          ))}
        </HStack>
      </VStack>
    );
  }

  return {
    banner: (
      <VStack
        spacing={6}
        modifiers={[padding({ all: 18 }), activityBackgroundTint(colors.background)]}
      >
        <HStack spacing={6}>
          {renderIcon(14)}
          {renderCaption(content.routineTitle, colors.textSecondary)}
          <Spacer />
          {renderCaption(content.stepLabel, colors.textSecondary)}
        </HStack>
        {renderStep(0)}
      </VStack>
    ),
    compactLeading: renderIcon(15),
    compactTrailing: renderCaption(`${content.stepNumber}/${content.stepCount}`, colors.text),
    minimal: renderIcon(15),
    expandedLeading: <HStack modifiers={[padding({ leading: 8 })]}>{renderIcon(20)}</HStack>,
    expandedTrailing: (
      <HStack modifiers={[padding({ trailing: 8 })]}>
        {renderCaption(content.stepLabel, colors.textSecondary)}
      </HStack>
    ),
    expandedBottom: renderStep(8),
  };
}
