import { useEffect, useState } from 'react';
import { ScrollView, StatusBar } from 'react-native';
import type { WidgetConfigurationScreenProps } from 'react-native-android-widget';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '../../../components/AppText';
import { RowCard } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { useHardwareBack } from '../../../hooks/useHardwareBack';
// This screen is a root of its own, so App.tsx may not have loaded the styles.
import '../../../theme/global.css';
import { useIsDarkTheme, useThemeColors } from '../../../theme/useThemeColors';
import type { WidgetList } from '../../homeScreen';
import { loadListWidget, readWidgetSnapshot, saveWidgetListId } from './widgetPublisher';

/** The launcher opens this screen, in an activity of its own, when a widget is added or reconfigured. */
export function WidgetConfigurationScreen({ widgetInfo, renderWidget, setResult }: WidgetConfigurationScreenProps) {
  const colors = useThemeColors();
  const isDark = useIsDarkTheme();
  const [lists, setLists] = useState<WidgetList[]>([]);

  useEffect(() => {
    void readWidgetSnapshot().then(snapshot => setLists(snapshot.lists));
  }, []);

  // Both activities share one BackHandler, so the app's navigator would otherwise consume the press.
  useHardwareBack(true, () => setResult('cancel'));

  async function selectList(listId: string | null) {
    await saveWidgetListId(widgetInfo.widgetId, listId);
    renderWidget(await loadListWidget(widgetInfo));
    setResult('ok');
  }

  return (
    <SafeAreaProvider>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaView style={{ flex: 1, backgroundColor: colors.background }}>
        <ScrollView contentContainerClassName="gap-4 p-4">
          <AppText variant="display" role="heading">
            Which list?
          </AppText>
          <RowCard>
            <Row title="Latest list" subtitle="Whichever changed most recently" onPress={() => void selectList(null)} />
            {lists.map(({ id, content }) => (
              <Row key={id} title={content.title} subtitle={content.headline} onPress={() => void selectList(id)} />
            ))}
          </RowCard>
        </ScrollView>
      </SafeAreaView>
    </SafeAreaProvider>
  );
}
