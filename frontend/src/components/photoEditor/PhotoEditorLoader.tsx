import type { Capture } from '@gablebid/domain';
import type { ReactNode } from 'react';

import { ActionButton, EmptyView, LoadingView, TopBar } from '@/components/ui';

import { PhotoEditor } from './PhotoEditor';
import { useEditableImage } from './useEditableImage';

export function PhotoEditorLoader({ capture }: { capture: Capture }): ReactNode {
  const { image, errorMessage, retryLoading } = useEditableImage(capture.storageKey);
  if (image) return <PhotoEditor capture={capture} image={image} />;
  return (
    <>
      <TopBar title="Edit photo" />
      {errorMessage ? (
        <EmptyView icon="image" title="The photo did not load" message={errorMessage}>
          <ActionButton label="Retry" onPress={retryLoading} />
        </EmptyView>
      ) : (
        <LoadingView />
      )}
    </>
  );
}
