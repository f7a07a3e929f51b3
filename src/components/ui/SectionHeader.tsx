import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme';
import Text from './Text';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  detailColor?: ColorName;
}

/** Includes the space above and below it, so a section needs no gap of its own. */
export default function SectionHeader({
  title,
  detail,
  detailColor,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text variant="sectionTitle" role="heading">
        {title}
      </Text>
      {detail ? (
        <Text variant="secondary" color={detailColor}>
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingTop: 16,
    paddingBottom: 8,
    paddingHorizontal: 2,
  },
});
