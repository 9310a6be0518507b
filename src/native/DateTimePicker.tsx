import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { ListGroup, ListRow } from '../shared/components';
import type { DateTimePickerProps } from '../shared/device/dateTimePicker';
import { formatClockTime } from '../shared/utils/dates';

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'ios' ? <Wheels {...props} /> : <DialogRows {...props} />;
}

/** iOS has one view for both the day and the time. */
function Wheels({ value, minimum, onChange }: DateTimePickerProps): ReactElement {
  return (
    <View className="items-center">
      <NativePicker
        mode="datetime"
        display="spinner"
        themeVariant="dark"
        value={value}
        minimumDate={minimum}
        onValueChange={(_event, picked) => onChange(picked)}
      />
    </View>
  );
}

/** Android has a dialog for each, which keeps the other half of `value` as it is. */
function DialogRows({ value, minimum, onChange }: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();

  function open(mode: 'date' | 'time'): void {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate: minimum,
      onValueChange: (_event, picked) => onChange(picked),
    });
  }

  return (
    <ListGroup>
      <ListRow
        chevron
        title={t('polls.closing.date')}
        value={format(value, 'EEE d MMM yyyy')}
        onPress={() => open('date')}
      />
      <ListRow
        chevron
        title={t('polls.closing.time')}
        value={formatClockTime(value)}
        onPress={() => open('time')}
      />
    </ListGroup>
  );
}
