// NativeWind reads its dark mode setting from the style sheet when it loads, so the style sheet comes first.
import '../../src/theme/global.css';
import { createRoot } from 'react-dom/client';
import './browserWorkarounds';
import { applyFontScale } from './fontScale';
import { PreviewApp } from './PreviewApp';
import { createPreviewPlatform } from './previewPlatform';
import './preview.css';

const MAX_PHONE_WIDTH = 520;

const root = createRoot(document.getElementById('root') as HTMLElement);
const serverUrl = `http://${location.hostname}:${import.meta.env.SERVER_PORT}`;
const fontScale = Number(new URLSearchParams(location.search).get('fontScale'));
if (fontScale > 0) applyFontScale(fontScale);

// In a wide window the app runs in a frame, so that its window size, sheets and dialogs are a phone's.
if (window.innerWidth > MAX_PHONE_WIDTH && window === window.top) {
  root.render(
    <iframe title="Punnet" className="phone-frame" src={location.href} allow="clipboard-read; clipboard-write" />,
  );
} else {
  root.render(<PreviewApp platform={createPreviewPlatform(serverUrl)} config={{ serverUrl }} />);
}
