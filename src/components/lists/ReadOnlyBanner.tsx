import Eye from 'lucide-react-native/icons/eye';
import { Banner } from '../Banner';

const DEFAULT_DETAIL = 'You can view this list but not change it.';

export function ReadOnlyBanner({ detail = DEFAULT_DETAIL, className }: { detail?: string; className?: string }) {
  return <Banner icon={Eye} message={`Your household’s subscription has ended. ${detail}`} className={className} />;
}
