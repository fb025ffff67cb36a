import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileText from 'lucide-react-native/icons/file-text';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailOpen from 'lucide-react-native/icons/mail-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import Signature from 'lucide-react-native/icons/signature';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCaseTitle } from '../../components/cases/useCaseTitle';
import { MenuSheet, type MenuItem } from '../../components/layout/MenuSheet';
import { IconButton } from '../../components/ui/IconButton';
import { useOpenWizard } from '../../hooks/wizard/useOpenWizard';
import type { RootNavigation } from '../../navigation/Stack';
import type { CaseSummary } from '../../utils/progress/caseSummary';
import { getMenuActions, type MenuAction } from '../../utils/progress/menuActions';
import { DeleteCaseSheet } from '../send/DeleteCaseSheet';
import { CloseCaseSheet } from './CloseCaseSheet';

/** The header's button with the menu and the confirmations that it opens. */
export function CaseMenu({ summary }: { summary: CaseSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { startSuccessorCase } = useOpenWizard();
  const [openSheet, setOpenSheet] = useState<'menu' | 'close' | 'delete' | null>(null);
  const { rentCase } = summary;
  const title = useCaseTitle(rentCase);
  const params = { caseId: rentCase.id };
  const closeSheet = () => setOpenSheet(null);

  const items: Record<MenuAction, Omit<MenuItem, 'title'>> = {
    recordAnswer: { icon: MailOpen, onPress: () => navigation.navigate('Answer', params) },
    recordFiling: {
      icon: Scale,
      onPress: () => navigation.navigate('ConciliationProgress', params),
    },
    recordSelfSent: {
      icon: MailCheck,
      onPress: () => navigation.navigate('SelfSentRequest', params),
    },
    startNewRequest: { icon: Plus, onPress: () => void startSuccessorCase(rentCase.id) },
    editSelfSent: { icon: Pencil, onPress: () => navigation.navigate('SelfSentRequest', params) },
    editLease: { icon: FileText, onPress: () => navigation.navigate('Lease', params) },
    editParties: { icon: Signature, onPress: () => navigation.navigate('Parties', params) },
    openHelp: { icon: CircleQuestionMark, onPress: () => navigation.navigate('Help') },
    closeCase: { icon: Archive, onPress: () => setOpenSheet('close') },
    deleteCase: { icon: Trash, tone: 'error', onPress: () => setOpenSheet('delete') },
  };

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('cases.detail.menu')}
        onPress={() => setOpenSheet('menu')}
      />
      <MenuSheet
        isVisible={openSheet === 'menu'}
        title={title}
        items={getMenuActions(summary).map((action) => ({
          title: t(`cases.detail.actions.${action}`),
          ...items[action],
        }))}
        onClose={closeSheet}
      />
      <CloseCaseSheet rentCase={rentCase} isVisible={openSheet === 'close'} onClose={closeSheet} />
      <DeleteCaseSheet
        rentCase={rentCase}
        isVisible={openSheet === 'delete'}
        onClose={closeSheet}
      />
    </>
  );
}
