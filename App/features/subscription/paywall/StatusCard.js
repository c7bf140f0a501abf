import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/Initial';
import { Row } from '../../../components/Row';
import { useAnnouncement } from '../../../components/useAnnouncement';

/** Takes the place of the plans when there is nothing to choose, and announces its `title`. */
export function StatusCard({ icon, iconColor, title, text }) {
  useAnnouncement(title);
  return (
    <Card>
      <Row
        leading={<IconTile icon={icon} color={iconColor} />}
        title={title}
        subtitle={text}
        style={styles.row}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 14 } });
