import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { useFormat } from '../../locales/useFormat';
import { useColors } from '../../theme/useColors';
import { toIsoDate } from '../../utils/dates/isoDate';
import { Sheet } from '../layout/Sheet';
import { Button } from '../ui/Button';
import { Touchable } from '../ui/Touchable';
import { getPickerDates } from './getPickerDates';
import type { DatePickerProps } from './PlatformViews';

/** Opens the system's date dialog on Android, and its wheels in a sheet on iOS. */
export function PhoneDatePicker(props: DatePickerProps) {
  const { label, value, onChange, children } = props;
  const { t } = useTranslation();
  const { language, formatDate } = useFormat();
  const colors = useColors();
  const { startDate, ...bounds } = getPickerDates(props);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [wheelDate, setWheelDate] = useState(startDate);

  function openPicker() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        mode: 'date',
        value: startDate,
        ...bounds,
        onValueChange: (_event, date) => onChange(toIsoDate(date)),
      });
    } else {
      setWheelDate(startDate);
      setIsSheetOpen(true);
    }
  }

  function confirmWheelDate() {
    setIsSheetOpen(false);
    onChange(toIsoDate(wheelDate));
  }

  return (
    <>
      <Touchable
        label={label}
        aria-valuetext={value ? formatDate(value) : t('common.chooseDate')}
        onPress={openPicker}
      >
        {children}
      </Touchable>
      {Platform.OS === 'ios' && (
        <Sheet
          isVisible={isSheetOpen}
          title={label}
          onClose={() => setIsSheetOpen(false)}
          footer={<Button label={t('common.done')} onPress={confirmWheelDate} />}
        >
          <DateTimePicker
            mode="date"
            display="spinner"
            locale={`${language}-CH`}
            value={wheelDate}
            {...bounds}
            textColor={colors.text}
            onValueChange={(_event, date) => setWheelDate(date)}
            style={styles.wheels}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  wheels: { alignSelf: 'center' },
});
