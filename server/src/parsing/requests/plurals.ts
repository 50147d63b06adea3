import { getCanonicalWord } from '../../foods/text';
import type { Token } from '../tokens';

export function isPlural(token: Token | undefined): boolean {
  return (
    token !== undefined && /[^'’sui]s$|iwis$|inis$/i.test(token.text) && !getCanonicalWord(token.word).endsWith('s')
  );
}
