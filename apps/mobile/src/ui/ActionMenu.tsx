import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { IconComponent } from './Icon';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

type MenuAction = {
  label: string;
  icon: IconComponent;
  onPress: () => unknown;
  isDestructive?: boolean;
};

type ActionMenuProps = {
  /** What the actions apply to, such as the camera's name. */
  title: string;
  /** `false` entries are skipped, so that an action can be conditional: `canDelete && {…}`. */
  actions: (MenuAction | false)[];
  /** The button's label for screen readers. Defaults to "More". */
  label?: string;
  icon?: IconComponent;
  variant?: 'plain' | 'surface';
};

/** A "…" button that opens a sheet of actions. Renders nothing without an action. */
export function ActionMenu({ title, actions, label, icon = Ellipsis, variant }: ActionMenuProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const availableActions = actions.filter((action) => action !== false);
  if (availableActions.length === 0) {
    return null;
  }

  return (
    <>
      <IconButton icon={icon} variant={variant} label={label ?? t('more')} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title}>
        <View>
          {availableActions.map((action) => (
            <ListRow
              key={action.label}
              title={action.label}
              icon={action.icon}
              isDestructive={action.isDestructive}
              hasChevron={false}
              onPress={() => {
                setIsOpen(false);
                action.onPress();
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
