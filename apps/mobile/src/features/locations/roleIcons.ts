import type { PartnerRole } from '@trail-camera/contract/locations';
import Eye from 'lucide-react-native/icons/eye';
import Settings2 from 'lucide-react-native/icons/settings-2';
import type { IconComponent } from '../../ui';

export const ROLE_ICONS: Record<PartnerRole, IconComponent> = { viewer: Eye, manager: Settings2 };
