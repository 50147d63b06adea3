import { createContext, useContext, type ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type ScaledSize, type TextProps } from 'react-native';

type ForwardedText = { render(props: TextProps, ref: unknown): ReactNode };

/** Nested text inherits its parent's `maxFontSizeMultiplier`, as on the phone. */
const MaxFontScaleContext = createContext(Infinity);

function scaleTextComponent(component: ForwardedText, fontScale: number): void {
  const renderText = component.render;
  component.render = function ScaledText(props, ref) {
    const inheritedMaxScale = useContext(MaxFontScaleContext);
    const maxScale = props.allowFontScaling === false ? 1 : (props.maxFontSizeMultiplier ?? inheritedMaxScale);
    const scale = Math.min(fontScale, maxScale);
    const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
    const scaledStyle = { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
    return (
      <MaxFontScaleContext value={maxScale}>
        {renderText({ ...props, style: [props.style, scaledStyle] }, ref)}
      </MaxFontScaleContext>
    );
  };
}

function scaleDimensions(fontScale: number): void {
  const getDimensions = Dimensions.get;
  const addListener = Dimensions.addEventListener.bind(Dimensions);
  const addFontScale = (size: ScaledSize) => Object.assign(size, { fontScale });
  Dimensions.get = name => addFontScale(getDimensions(name));
  Dimensions.addEventListener = (type, listener) =>
    addListener(type, (sizes: { window: ScaledSize; screen: ScaledSize }) =>
      listener({ ...sizes, window: addFontScale(sizes.window) }),
    );
}

/** Imitates the phone's text size setting, which react-native-web lacks. Call it before the first render. */
export function applyFontScale(fontScale: number): void {
  scaleTextComponent(Text as unknown as ForwardedText, fontScale);
  scaleTextComponent(TextInput as unknown as ForwardedText, fontScale);
  scaleDimensions(fontScale);
}
