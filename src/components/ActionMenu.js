import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {Menu, MenuOption, MenuOptions, MenuTrigger} from 'react-native-popup-menu';
import {Icon} from './Icon.js';
import {Text} from './Text.js';
import {Touchable} from './Touchable.js';

/** A ⋮ button that opens `actions`, each a {label, icon, onPress}. Falsy entries are left out. */
export function ActionMenu({label, actions}) {
  const {colors, shadows} = useTheme();
  const sheet = {backgroundColor: colors.surface, borderColor: colors.outlineVariant, boxShadow: shadows.floating};

  return (
    <Menu>
      <MenuTrigger
        customStyles={{
          TriggerTouchableComponent: Touchable,
          triggerTouchable: {'aria-label': label},
          triggerWrapper: styles.trigger,
        }}
      >
        <Icon name="dots-vertical" tone="muted" />
      </MenuTrigger>
      <MenuOptions customStyles={{optionsContainer: [styles.sheet, sheet]}}>
        {actions.filter(Boolean).map((action) => (
          <MenuOption
            key={action.label}
            customStyles={{OptionTouchableComponent: Touchable, optionWrapper: styles.option}}
            onSelect={() => {
              action.onPress();
            }}
          >
            <Icon name={action.icon} tone="action" />
            <Text style={styles.label}>{action.label}</Text>
          </MenuOption>
        ))}
      </MenuOptions>
    </Menu>
  );
}

const styles = StyleSheet.create({
  trigger: {alignItems: 'center'},
  sheet: {width: 240, borderRadius: 12, borderWidth: 1, paddingVertical: 4},
  option: {flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 16},
  label: {flex: 1},
});
