import type { ExamDetails } from '@cavalletto/domain/exams/examNotices';
import { upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../ui/AppText';
import { useFormatDate } from '../../hooks/common/useFormatDate';
import { DateTile } from '../ui/DateTile';
import { Icon } from '../ui/Icon';
import { IconText } from '../ui/IconText';
import { Row } from '../ui/Row';
import { Touchable } from '../ui/Touchable';

interface ExamHeadingProps {
  exam: ExamDetails;
  onPress: () => void;
}

/** The first row of an exam's card: date, module, time and room. */
export function ExamHeading({
  exam: { session, module, room },
  onPress,
}: ExamHeadingProps): ReactNode {
  const formatDate = useFormatDate();
  return (
    <Touchable
      aria-label={`${module.title}, ${formatDate(session.startsAt, 'shortDateTime')}, ${room.name}`}
      onPress={onPress}
    >
      <Row>
        <DateTile time={session.startsAt} colorIndex={module.colorIndex} />
        <View style={styles.text}>
          <AppText variant="heading">{module.title}</AppText>
          <IconText icon="location-outline">
            {upperFirst(formatDate(session.startsAt, 'weekdayTime'))} · {room.name}
          </IconText>
        </View>
        <Icon name="chevron-forward" size={18} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, gap: 2 } });
