import { useState, type ReactNode } from 'react';

import { FileChooser, type PriceFile } from '@/components/priceBook/import/FileChooser';
import { WorkbookImport } from '@/components/priceBook/import/WorkbookImport';
import { RoundButton, Screen, TopBar } from '@/components/ui';

export default function ImportPricesRoute(): ReactNode {
  const [file, setFile] = useState<PriceFile | null>(null);
  return (
    <Screen testID="price-import-screen">
      <TopBar
        title="Import prices"
        subtitle={file?.name}
        actions={
          file ? (
            <RoundButton icon="folder" label="Choose another file" onPress={() => setFile(null)} />
          ) : null
        }
      />
      {file ? <WorkbookImport worksheets={file.worksheets} /> : <FileChooser onRead={setFile} />}
    </Screen>
  );
}
