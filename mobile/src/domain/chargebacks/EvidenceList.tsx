import type { ChargebackDetail, EvidenceFile } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, IconButton, Touchable, TwoLines } from '@/components';
import { chargebackTexts } from '@/constants/texts/chargebacks';
import { API_URL } from '@/lib/api/server';
import { download } from '@/lib/download';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { toast } from '@/lib/toast';
import { colors, radius, size, space } from '@/themes';

interface Props {
  chargeback: ChargebackDetail;
  onRemove?(file: EvidenceFile): void;
}

export function EvidenceList({ chargeback, onRemove }: Props): ReactElement[] {
  const t = useTexts(chargebackTexts);
  const format = useFormat();
  const open = ({ id, name, contentType }: EvidenceFile): void => {
    const url = `${API_URL}/chargebacks/${chargeback.id}/attachments/${id}`;
    download({ url, fileName: name, mimeType: contentType, needsToken: true }).catch((error: unknown) =>
      toast.error(format.error(error)),
    );
  };
  return chargeback.attachments.map((file) => (
    <View key={file.id} style={styles.line}>
      <Touchable aria-label={t.openFile(file.name)} onPress={() => open(file)} style={styles.file}>
        <Icon name={file.contentType.startsWith('image/') ? 'image-outline' : 'document-text-outline'} />
        <View style={styles.words}>
          <TwoLines title={file.name} subtitle={format.fileSize(file.sizeBytes)} />
        </View>
      </Touchable>
      {onRemove && (
        <IconButton
          icon="trash-outline"
          label={t.removeFile(file.name)}
          color={colors.grey}
          onPress={() => onRemove(file)}
        />
      )}
    </View>
  ));
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  file: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.touch,
    padding: space.sm,
    borderRadius: radius.button,
    backgroundColor: colors.ground,
  },
  words: { flex: 1 },
});
