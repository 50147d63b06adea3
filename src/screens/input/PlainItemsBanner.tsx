import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import pluralize from 'pluralize';
import { useShallow } from 'zustand/react/shallow';
import { Banner } from '../../components/Banner';
import { showErrorToast } from '../../components/Toast';
import { useAiConsent } from '../../contexts/AiConsentContext';
import { useSyncEngine, useSyncState } from '../../contexts/SyncContext';
import { useParseText } from '../../hooks/input/useParseText';
import { useIsOffline } from '../../hooks/lists/useSyncStatus';
import { formatItemLabel } from '../../utils/amounts';

/** Once AI is available, offers to take the list's plain items through Parse review. */
export function PlainItemsBanner({ listId }: { listId: string }) {
  const navigation = useNavigation();
  const { selectors } = useSyncEngine();
  const { hasConsent } = useAiConsent();
  const isOffline = useIsOffline();
  const { parse, isParsing } = useParseText();
  const plainRows = useSyncState(
    useShallow(state => selectors.selectList(state, listId)?.rows.filter(row => row.isPlain && !row.checked) ?? []),
  );
  if (!hasConsent || isOffline || plainRows.length === 0) return null;

  function reviewPlainRows() {
    if (isParsing) return;
    const text = plainRows
      .map(({ name, amounts, note }) => formatItemLabel(name, amounts) + (note ? ` (${note})` : ''))
      .join('\n');
    const replacedItemIds = plainRows.flatMap(row => row.itemIds);
    parse(text).then(
      result => navigation.navigate('ParseReview', { listId, text, result, replacedItemIds }),
      showErrorToast,
    );
  }

  return (
    <Banner
      tone="primary"
      icon={Sparkles}
      message={`${pluralize('item', plainRows.length, true)} added as typed`}
      action={{ label: isParsing ? 'Reading…' : 'Review', onPress: reviewPlainRows }}
    />
  );
}
