import { AppText, Icon, ListRow } from '../../components/ui';

export default function ActionRow({ icon, title, isDestructive = false, onPress }) {
  return (
    <ListRow label={title} trailingIcon={isDestructive ? null : 'chevron-forward'} onPress={onPress}>
      <Icon name={icon} color={isDestructive ? 'wrong' : 'primary'} />
      <AppText color={isDestructive ? 'wrong' : 'text'} style={{ flex: 1 }}>
        {title}
      </AppText>
    </ListRow>
  );
}
