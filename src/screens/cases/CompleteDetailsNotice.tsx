import Signature from 'lucide-react-native/icons/signature';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/ui/Notice';
import { useOpenWizard } from '../../hooks/wizard/useOpenWizard';

/** Leads a self-sent case through the wizard, which collects what its letters need. */
export function CompleteDetailsNotice({ caseId, text }: { caseId: string; text: string }) {
  const { t } = useTranslation();
  const { resumeCase } = useOpenWizard();
  return (
    <Notice
      tone="accent"
      icon={Signature}
      text={text}
      action={{ label: t('cases.detail.completeDetails'), onPress: () => resumeCase(caseId) }}
    />
  );
}
