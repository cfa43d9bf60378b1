import {
  AccessoryWidgetBackground,
  HStack,
  Image,
  Label,
  Link,
  ProgressView,
  Spacer,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  kerning,
  lineLimit,
  minimumScaleFactor,
  padding,
  progressViewStyle,
  tint,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WidgetContent, WidgetRing } from '@domain/widgets/widgetContent';

/**
 * The `widget` directive compiles this function to a string that the widget extension evaluates.
 * It can use only its parameters and @expo/ui, so it repeats the theme's colours.
 */
export function IosWidget(content: WidgetContent, environment: WidgetEnvironment): ReactElement {
  'widget';
  const family = environment.widgetFamily;
  const isLockScreen = family.startsWith('accessory');
  // The Lock Screen derives its tint from the brightness of light-on-dark content.
  const colors =
    isLockScreen || environment.colorScheme === 'dark'
      ? { card: '#1A1C26', text: '#F0F1F3', textSecondary: '#A4A8B3', accentText: '#7FB4FF' }
      : { card: '#FFFFFF', text: '#080A0F', textSecondary: '#5D6673', accentText: '#075FD1' };
  const ringColor = isLockScreen ? colors.text : colors.accentText;
  const background = containerBackground(isLockScreen ? '#00000000' : colors.card, 'widget');
  const flameSymbol = content.streak > 0 ? 'flame.fill' : 'flame';

  function renderText(
    text: string,
    color: string,
    style: Parameters<typeof font>[0],
  ): ReactElement {
    return (
      <Text
        modifiers={[font(style), foregroundStyle(color), lineLimit(1), minimumScaleFactor(0.6)]}
      >
        {text}
      </Text>
    );
  }

  function renderProgress(fraction: number, size: number): ReactElement {
    return (
      <ProgressView
        value={fraction}
        modifiers={[
          progressViewStyle('circular'),
          tint(ringColor),
          frame({ width: size, height: size }),
        ]}
      />
    );
  }

  function renderRing(ring: WidgetRing, size: number): ReactElement {
    return (
      <ZStack key={ring.period}>
        {renderProgress(ring.fraction, size)}
        <Image
          systemName={ring.period === 'AM' ? 'sun.max.fill' : 'moon.fill'}
          size={size * 0.36}
          color={ring.fraction === 1 ? ringColor : colors.textSecondary}
        />
      </ZStack>
    );
  }

  function renderHeadline(titleSize: number): ReactElement {
    return (
      <VStack alignment="leading" spacing={0}>
        <Text
          modifiers={[
            font({ size: 10, weight: 'semibold' }),
            kerning(1.2),
            foregroundStyle(colors.textSecondary),
          ]}
        >
          {content.label.toUpperCase()}
        </Text>
        {renderText(content.title, colors.text, { size: titleSize, design: 'serif' })}
      </VStack>
    );
  }

  function renderStreak(): ReactElement {
    return (
      <HStack spacing={4}>
        <Image systemName={flameSymbol} size={12} color={ringColor} />
        {renderText(content.caption, ringColor, { size: 13, weight: 'semibold' })}
      </HStack>
    );
  }

  function renderSmall(): ReactElement {
    return (
      <VStack alignment="leading" spacing={2}>
        <HStack spacing={8}>
          {content.rings.map((ring) => renderRing(ring, 42))}
          <Spacer />
        </HStack>
        <Spacer minLength={0} />
        {renderHeadline(26)}
        {renderStreak()}
      </VStack>
    );
  }

  function renderMedium(): ReactElement {
    return (
      <HStack spacing={12}>
        <VStack alignment="leading">
          {renderStreak()}
          <Spacer minLength={0} />
          {renderHeadline(32)}
        </VStack>
        <Spacer minLength={0} />
        {content.rings.map((ring) => (
          <Link key={ring.period} destination={ring.url}>
            <VStack spacing={2}>
              {renderRing(ring, 60)}
              <VStack spacing={0} modifiers={[padding({ top: 6 })]}>
                {renderText(ring.label, colors.text, { size: 13, weight: 'semibold' })}
                {renderText(ring.status, colors.textSecondary, { size: 12 })}
              </VStack>
            </VStack>
          </Link>
        ))}
      </HStack>
    );
  }

  function renderCircular(): ReactElement {
    const fractionSum = content.rings.reduce((sum, ring) => sum + ring.fraction, 0);
    return (
      <ZStack>
        <AccessoryWidgetBackground />
        {renderProgress(fractionSum / content.rings.length, 56)}
        <VStack spacing={0} modifiers={[frame({ width: 36 })]}>
          <Image systemName={flameSymbol} size={11} color={colors.text} />
          {renderText(String(content.streak), colors.text, { size: 18, weight: 'semibold' })}
        </VStack>
      </ZStack>
    );
  }

  function renderRectangular(): ReactElement {
    return (
      <HStack spacing={6}>
        <VStack spacing={3}>{content.rings.map((ring) => renderRing(ring, 26))}</VStack>
        <VStack alignment="leading" spacing={0}>
          {renderHeadline(20)}
          {renderStreak()}
        </VStack>
        <Spacer minLength={0} />
      </HStack>
    );
  }

  function renderFamily(): ReactElement {
    if (family === 'accessoryCircular') return renderCircular();
    if (family === 'accessoryRectangular') return renderRectangular();
    return family === 'systemMedium' ? renderMedium() : renderSmall();
  }

  // WidgetKit draws its placeholder without props.
  if (!content.rings) return <Text modifiers={[background]}>Basin</Text>;
  if (family === 'accessoryInline') {
    return (
      <Label
        title={content.summary}
        systemImage={flameSymbol}
        modifiers={[background, widgetURL(content.url)]}
      />
    );
  }
  // iOS 16 has no content margins.
  const margin = isLockScreen || environment.widgetContentMargins ? 0 : 16;
  return (
    <ZStack
      modifiers={[
        padding({ all: margin }),
        accessibilityElement(family === 'systemMedium' ? 'contain' : 'ignore'),
        accessibilityLabel(content.accessibilityLabel),
        background,
        widgetURL(content.url),
      ]}
    >
      {renderFamily()}
    </ZStack>
  );
}
