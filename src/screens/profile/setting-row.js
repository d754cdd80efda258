import IconBadge from '../../components/ui/icon-badge';
import ListRow from '../../components/ui/list-row';
import { RADIUS } from '../../constants/design-tokens';

/** A ListRow that starts with `icon` on a tile of the colour `tone`. */
export default function SettingRow({ icon, tone, ...rowProps }) {
  return (
    <ListRow
      leading={<IconBadge icon={icon} tone={tone} radius={RADIUS.control} />}
      {...rowProps}
    />
  );
}
