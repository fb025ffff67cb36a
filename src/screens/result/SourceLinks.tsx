import ExternalLink from 'lucide-react-native/icons/external-link';
import { LinkButton } from '../../components/ui/LinkButton';
import { useOpenUrl } from '../../hooks/app/useOpenUrl';
import { useFormat } from '../../locales/useFormat';
import { formatCitation, getProvisionUrl, type Provision } from '../../utils/law/statutes';

export function SourceLink({ label, url }: { label: string; url: string }) {
  const openUrl = useOpenUrl();
  return (
    <LinkButton
      role="link"
      variant="secondary"
      icon={ExternalLink}
      label={label}
      onPress={() => openUrl(url)}
    />
  );
}

export function ProvisionLink({ provision }: { provision: Provision }) {
  const { language } = useFormat();
  return (
    <SourceLink
      label={formatCitation(provision, language)}
      url={getProvisionUrl(provision, language)}
    />
  );
}
