import type { ReactElement } from 'react';
import {
  FlexWidget,
  SvgWidget,
  TextWidget,
  type ClickActionProps,
  type HexColor,
  type TextWidgetStyle,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import type { WidgetContent, WidgetRing } from '@domain/widgets/widgetContent';

import { COLORS, type Colors } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/layout';
import { FONTS } from '@/theme/typography';

import { createFlameSvg, createRingSvg } from './androidArtwork';

const MEDIUM_MIN_WIDTH_DP = 300;

interface LayoutProps {
  content: WidgetContent;
  colors: Colors;
}

function createLinkProps(uri: string, accessibilityLabel: string): ClickActionProps {
  return { clickAction: 'OPEN_URI', clickActionData: { uri }, accessibilityLabel };
}

/** The widget has a fixed size, so its text does not follow the system's text size. */
function renderText(text: string, color: string, style: TextWidgetStyle): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={1}
      truncate="END"
      allowFontScaling={false}
      style={{ ...style, color: color as HexColor }}
    />
  );
}

function renderRing(ring: WidgetRing, colors: Colors, size: number): ReactElement {
  return (
    <SvgWidget
      key={ring.period}
      svg={createRingSvg(ring, colors)}
      style={{ width: size, height: size }}
    />
  );
}

function renderHeadline({ content, colors }: LayoutProps, fontSize: number): ReactElement {
  return (
    <FlexWidget>
      {renderText(content.label.toUpperCase(), colors.textSecondary, {
        fontSize: 10,
        fontWeight: '600',
        letterSpacing: 1.2,
      })}
      {renderText(content.title, colors.text, { fontSize, fontFamily: FONTS.serif })}
    </FlexWidget>
  );
}

function renderStreak({ content, colors }: LayoutProps): ReactElement {
  return (
    <FlexWidget style={{ flexDirection: 'row', alignItems: 'center', flexGap: SPACING.xs }}>
      <SvgWidget svg={createFlameSvg(colors)} style={{ width: 14, height: 14 }} />
      {renderText(content.caption, colors.accentText, { fontSize: 13, fontWeight: '600' })}
    </FlexWidget>
  );
}

function SmallLayout(props: LayoutProps): ReactElement {
  return (
    <FlexWidget style={{ height: 'match_parent', justifyContent: 'space-between' }}>
      <FlexWidget style={{ flexDirection: 'row', flexGap: SPACING.sm }}>
        {props.content.rings.map((ring) => renderRing(ring, props.colors, 42))}
      </FlexWidget>
      <FlexWidget>
        {renderHeadline(props, 24)}
        {renderStreak(props)}
      </FlexWidget>
    </FlexWidget>
  );
}

function MediumLayout(props: LayoutProps): ReactElement {
  const { content, colors } = props;
  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        height: 'match_parent',
        flexDirection: 'row',
        alignItems: 'center',
        flexGap: SPACING.md,
      }}
    >
      <FlexWidget style={{ flex: 1, height: 'match_parent', justifyContent: 'space-between' }}>
        {renderStreak(props)}
        {renderHeadline(props, 28)}
      </FlexWidget>
      {content.rings.map((ring) => (
        <FlexWidget
          key={ring.period}
          {...createLinkProps(ring.url, `${ring.label}: ${ring.status}`)}
          style={{ alignItems: 'center' }}
        >
          {renderRing(ring, colors, 60)}
          {renderText(ring.label, colors.text, { fontSize: 13, fontWeight: '600', marginTop: 6 })}
          {renderText(ring.status, colors.textSecondary, { fontSize: 12 })}
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}

export function renderAndroidWidget(content: WidgetContent, widthDp: number): WidgetRepresentation {
  const Layout = widthDp < MEDIUM_MIN_WIDTH_DP ? SmallLayout : MediumLayout;
  const renderCard = (colors: Colors): ReactElement => (
    <FlexWidget
      {...createLinkProps(content.url, content.accessibilityLabel)}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: SPACING.lg,
        borderRadius: RADIUS.card,
        backgroundColor: colors.card as HexColor,
      }}
    >
      <Layout content={content} colors={colors} />
    </FlexWidget>
  );
  return { light: renderCard(COLORS.light), dark: renderCard(COLORS.dark) };
}
