import { memo } from 'react';
import { View } from 'react-native';
import { parse, SvgAst, type JsxAST } from 'react-native-svg';
import svgByName from './illustrations.generated.json';

export type IllustrationName = keyof typeof svgByName;

const FALLBACK_NAME: IllustrationName = 'basket';
const NAMES = new Set(Object.keys(svgByName));

const astByName = new Map<IllustrationName, JsxAST | null>();

function isIllustrationName(name: string): name is IllustrationName {
  return NAMES.has(name);
}

function getAst(name: IllustrationName): JsxAST | null {
  const ast = astByName.get(name) ?? parse(svgByName[name]);
  astByName.set(name, ast);
  return ast;
}

interface IllustrationProps {
  /** A name that this version of the app lacks shows a basket, since a newer server can send one. */
  name: string;
  size: number;
}

/** A decorative picture, hidden from screen readers. */
export const Illustration = memo(({ name, size }: IllustrationProps) => {
  const resolvedName = isIllustrationName(name) ? name : FALLBACK_NAME;
  return (
    <View aria-hidden testID={`illustration-${resolvedName}`}>
      <SvgAst ast={getAst(resolvedName)} override={{ width: size, height: size }} />
    </View>
  );
});
Illustration.displayName = 'Illustration';
