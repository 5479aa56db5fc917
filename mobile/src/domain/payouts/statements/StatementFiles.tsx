import {
  type Language,
  STATEMENT_FORMATS,
  STATEMENT_TYPES,
  statementFileName,
  type StatementFormat,
} from '@merchant-payments/core';
import type { Statement } from '@merchant-payments/core/api';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';
import { Button, ButtonRow, Card, LanguagePicker, Note, Notice } from '@/components';
import { statementTexts } from '@/constants/texts/statements';
import { API_URL } from '@/lib/api/server';
import { useOnline } from '@/lib/connection';
import { download } from '@/lib/download';
import { useFormat } from '@/lib/format';
import { useLanguage } from '@/lib/language';
import { useTexts } from '@/lib/texts';

interface Props {
  statement: Statement;
  scope: string | undefined;
}

/** The file has a language of its own, since what is signed is often not what is read. */
export function StatementFiles({ statement, scope = 'all' }: Props): ReactElement {
  const t = useTexts(statementTexts);
  const { error } = useFormat();
  const online = useOnline();
  const [language, setLanguage] = useState<Language>(useLanguage());
  const saving = useMutation({
    mutationFn: (format: StatementFormat) =>
      download({
        url: `${API_URL}/statements/${statement.id}/file?format=${format}&language=${language}&scope=${scope}`,
        fileName: statementFileName(statement, language, format),
        mimeType: STATEMENT_TYPES[format],
        needsToken: true,
      }),
  });
  return (
    <Card title={t.files}>
      <LanguagePicker label={t.fileLanguage} value={language} onChange={setLanguage} />
      <ButtonRow>
        {STATEMENT_FORMATS.map((format) => (
          <Button
            key={format}
            kind="outline"
            icon={Platform.OS === 'web' ? 'download-outline' : 'share-outline'}
            label={format.toUpperCase()}
            disabled={!online}
            busy={saving.isPending && saving.variables === format}
            onPress={() => saving.mutate(format)}
          />
        ))}
      </ButtonRow>
      {saving.error && <Notice tone="negative" text={error(saving.error)} />}
      <Note>{t.filesHint}</Note>
    </Card>
  );
}
