import { StyleSheet, View } from 'react-native';
import { formatRecipientLines } from '../../utils/letters/addressWindow';
import type { LetterBlock, LetterContent } from '../../utils/letters/LetterContent';
import { AppText } from '../ui/AppText';

/** A letter as text that scales and reads aloud, for its translation. */
export function LetterText({ content }: { content: LetterContent }) {
  const { enclosures } = content;
  return (
    <View accessibilityLanguage={content.language} style={styles.letter}>
      <Lines lines={content.senderLines} />
      <Lines lines={formatRecipientLines(content.recipientAddress)} />
      <Lines lines={[content.dateLine, content.mailClass]} />
      <View>
        <AppText variant="section">{content.subject}</AppText>
        <Lines lines={content.referenceLines} />
      </View>
      {content.pages.flat().map((block, index) => (
        <Block key={index} block={block} />
      ))}
      <AppText>{content.closing}</AppText>
      <AppText>{content.signers.map(({ name }) => name).join('\n')}</AppText>
      {enclosures && <Block block={{ kind: 'heading', text: enclosures.heading }} />}
      {enclosures && <Block block={{ kind: 'numberedList', items: enclosures.titles }} />}
    </View>
  );
}

function Lines({ lines }: { lines: string[] }) {
  return (
    <AppText variant="secondary" color="textSecondary">
      {lines.join('\n')}
    </AppText>
  );
}

function Block({ block }: { block: LetterBlock }) {
  switch (block.kind) {
    case 'paragraph':
      return <AppText weight={block.isEmphasized ? 'semibold' : 'regular'}>{block.text}</AppText>;
    case 'heading':
      return (
        <AppText role="heading" weight="semibold">
          {block.text}
        </AppText>
      );
    case 'numberedList':
      return block.items.map((item, index) => (
        <AppText key={index}>{`${index + 1}. ${item}`}</AppText>
      ));
    case 'parties':
      return block.rows.map(({ label, lines }) => (
        <View accessible key={label}>
          <Lines lines={[label]} />
          <AppText>{lines.join('\n')}</AppText>
        </View>
      ));
    case 'calculation':
      return block.rows.map(({ label, detail, value, isTotal }) => (
        <View accessible key={label}>
          <View style={styles.figure}>
            <AppText weight={isTotal ? 'semibold' : 'regular'} style={styles.label}>
              {label}
            </AppText>
            <AppText weight={isTotal ? 'semibold' : 'regular'} isTabular>
              {value}
            </AppText>
          </View>
          {detail ? <Lines lines={[detail]} /> : null}
        </View>
      ));
  }
}

const styles = StyleSheet.create({
  letter: { gap: 12 },
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 12,
  },
  label: { flexGrow: 1 },
});
