import { useTranslation } from 'react-i18next';
import type { AnswerFormValues } from '../../utils/answers/answerForm';
import { ChoiceList } from '../form/ChoiceList';
import { FieldError } from '../form/Field';

const kinds = ['accepted', 'partial', 'refused', 'extension'] as const;

interface AnswerKindPickerProps {
  value: AnswerFormValues['kind'];
  error?: string;
  /** False once an answer is recorded, because a request for more time cannot replace it. */
  isExtensionOffered: boolean;
  onChange: (kind: AnswerFormValues['kind']) => void;
}

export function AnswerKindPicker({
  value,
  error,
  isExtensionOffered,
  onChange,
}: AnswerKindPickerProps) {
  const { t } = useTranslation();
  const choices = kinds
    .filter((kind) => kind !== 'extension' || isExtensionOffered)
    .map((kind) => ({
      value: kind,
      label: t(`cases.answer.kinds.${kind}.label`),
      description: t(`cases.answer.kinds.${kind}.description`),
    }));
  return (
    <>
      <ChoiceList
        label={t('cases.answer.title')}
        choices={choices}
        value={value}
        onChange={onChange}
      />
      {error ? <FieldError text={error} /> : null}
    </>
  );
}
