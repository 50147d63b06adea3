import { FlexWidget, ImageWidget, TextWidget, type HexColor } from 'react-native-android-widget';
import { darkColors, lightColors, type ThemeColors } from '../../../theme/colors';
import { TEXT_STYLES, type TextVariant } from '../../../theme/typography';
import type { WidgetContent } from '../../homeScreen';

interface WidgetTextProps {
  text: string;
  variant: TextVariant;
  color: string;
  maxLines?: number;
}

function WidgetText({ text, variant, color, maxLines = 1 }: WidgetTextProps) {
  const { fontFamily, fontSize } = TEXT_STYLES[variant];
  const style = { fontFamily, fontSize, color: color as HexColor };
  return <TextWidget text={text} maxLines={maxLines} truncate="END" style={style} />;
}

function ListWidget({ content, colors }: { content: WidgetContent; colors: ThemeColors }) {
  const { title, headline, itemLabels, message, url } = content;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: url }}
      // The library draws a bitmap, so a screen reader gets only this label.
      accessibilityLabel={[title, headline, ...itemLabels, message].filter(Boolean).join(', ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: 14,
        borderRadius: 20,
        backgroundColor: colors.surface as HexColor,
      }}
    >
      <FlexWidget style={{ width: 'match_parent', flexDirection: 'row' }}>
        <FlexWidget style={{ flex: 1 }}>
          <WidgetText text={title} variant="label" color={colors.textSecondary} />
        </FlexWidget>
        <ImageWidget image={require('../../../../assets/icon/logo.png')} imageWidth={20} imageHeight={20} />
      </FlexWidget>
      <WidgetText text={headline} variant="title" color={colors.primary} />
      <FlexWidget style={{ flexGap: 1, marginVertical: 3 }}>
        {itemLabels.map((label, index) => (
          <FlexWidget key={index} style={{ flexDirection: 'row', alignItems: 'center', flexGap: 7 }}>
            <FlexWidget style={{ width: 5, height: 5, borderRadius: 3, backgroundColor: colors.primary as HexColor }} />
            <WidgetText text={label} variant="captionStrong" color={colors.textPrimary} />
          </FlexWidget>
        ))}
      </FlexWidget>
      {message !== null && <WidgetText text={message} variant="footnote" color={colors.textSecondary} maxLines={3} />}
    </FlexWidget>
  );
}

export function createListWidget(content: WidgetContent) {
  return {
    light: <ListWidget content={content} colors={lightColors} />,
    dark: <ListWidget content={content} colors={darkColors} />,
  };
}
