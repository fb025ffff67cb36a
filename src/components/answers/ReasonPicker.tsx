import { useTranslation } from 'react-i18next';
import { refusalReasons, type RefusalReason } from '../../utils/case/answerSchema';
import { ChoiceList } from '../form/ChoiceList';
import { Field } from '../form/Field';

interface ReasonPickerProps {
  value: RefusalReason;
  onChange: (reason: RefusalReason) => void;
}

/** The landlord's reasons. The chosen one shows its explanation. */
export function ReasonPicker({ value, onChange }: ReasonPickerProps) {
  const { t } = useTranslation();
  const label = t('cases.answer.reasonTitle');
  const choices = refusalReasons.map((reason) => ({
    value: reason,
    label: t(`cases.answer.reasons.${reason}.label`),
    description: reason === value ? t(`cases.answer.reasons.${reason}.explanation`) : undefined,
  }));
  return (
    <Field label={label}>
      <ChoiceList label={label} choices={choices} value={value} onChange={onChange} />
    </Field>
  );
}
