import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ActionMenu} from '../components/ActionMenu.js';
import {Button} from '../components/Button.js';
import {Card} from '../components/Card.js';
import {Column, Row} from '../components/Layout.js';
import {Text} from '../components/Text.js';
import {nameOf, roleOf} from './describe.js';

/** A handle and role. `buttons` are Button's props, and drop below a long handle. `actions` go in a menu. */
export function PersonCard({person, buttons = [], actions, children}) {
  const {t} = useTranslation();
  const name = nameOf(person, t);
  const role = roleOf(person);

  return (
    <Card flush style={[styles.card, !actions && styles.noMenu]}>
      <Row fill wrap spread>
        <Column gap={0} style={styles.who}>
          <Text variant="strong">{name}</Text>
          {role && (
            <Text variant="small" tone="muted">
              {role}
            </Text>
          )}
        </Column>
        <Row wrap style={styles.buttons}>
          {children}
          {buttons.map(({label, ...button}) => (
            <Button key={label} label={label} aria-label={t('community.buttonFor', {label, name})} {...button} />
          ))}
        </Row>
      </Row>
      {actions && <ActionMenu label={t('common.actionsFor', {name})} actions={actions} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'flex-start', paddingLeft: 16, paddingVertical: 10},
  noMenu: {paddingRight: 16},
  who: {maxWidth: '100%', minHeight: 48, justifyContent: 'center'},
  buttons: {maxWidth: '100%'},
});
