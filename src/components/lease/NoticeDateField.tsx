import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getEarlierDate, type IsoDate } from '../../utils/dates/isoDate';
import { MIN_LEASE_DATE } from '../../utils/wizard/leaseForm';
import { DateField } from '../form/DateField';
import { LinkButton } from '../ui/LinkButton';

interface NoticeDateFieldProps {
  lastAdjustmentDate: IsoDate;
  today: IsoDate;
  value: IsoDate | null;
  error: string | undefined;
  onChange: (date: IsoDate | null) => void;
}

export function NoticeDateField({
  lastAdjustmentDate,
  today,
  ...fieldProps
}: NoticeDateFieldProps) {
  const { t } = useTranslation();
  const maximumDate = getEarlierDate(lastAdjustmentDate, today);
  return (
    <View>
      <DateField
        {...fieldProps}
        label={t('wizard.lease.noticeDate')}
        hint={t('wizard.lease.noticeDateHint')}
        initialDate={maximumDate}
        minimumDate={MIN_LEASE_DATE}
        maximumDate={maximumDate}
      />
      {fieldProps.value !== null && (
        <LinkButton
          variant="secondary"
          label={t('wizard.lease.removeNoticeDate')}
          onPress={() => fieldProps.onChange(null)}
        />
      )}
    </View>
  );
}
