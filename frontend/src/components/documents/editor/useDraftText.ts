import { formatNumber, LIMITS, type ProjectDocument } from '@gablebid/domain';
import { useState } from 'react';
import { toast } from 'sonner-native';

import { useUpdateDraft } from '../useUpdateDraft';
import { useAutosave } from './useAutosave';

const MAX_UNDO_STEP_COUNT = 100;

export interface DraftText {
  text: string;
  isDirty: boolean;
  canUndo: boolean;
  /** True when the stored text differs from what this editor last saved. */
  hasConflict: boolean;
  changeText: (text: string) => void;
  undoChange: () => void;
}

/** The editor's text. After the first change, a teammate's edit no longer replaces it. */
export function useDraftText(draft: ProjectDocument): DraftText {
  const updateDraft = useUpdateDraft(draft);
  // An object, so that a save marks only the edit that it wrote as saved.
  const [edit, setEdit] = useState<{ text: string } | null>(null);
  const [savedEdit, setSavedEdit] = useState(edit);
  const [undoStack, setUndoStack] = useState<string[]>([]);
  const text = edit?.text ?? draft.markdown;
  const isDirty = edit !== savedEdit;

  useAutosave(isDirty, () => {
    updateDraft({ markdown: text });
    setSavedEdit(edit);
  });

  function changeText(nextText: string): void {
    if (nextText.length > LIMITS.maxDocumentLength) {
      toast.error(`A document holds up to ${formatNumber(LIMITS.maxDocumentLength)} characters.`);
      return;
    }
    // The keystrokes between two saves form one undo step.
    const isKeystroke = Math.abs(nextText.length - text.length) === 1;
    if (!isDirty || !isKeystroke) setUndoStack([...undoStack, text].slice(-MAX_UNDO_STEP_COUNT));
    setEdit({ text: nextText });
  }

  function undoChange(): void {
    setEdit({ text: undoStack.at(-1) ?? text });
    setUndoStack(undoStack.slice(0, -1));
  }

  return {
    text,
    isDirty,
    canUndo: undoStack.length > 0,
    hasConflict: !isDirty && text !== draft.markdown,
    changeText,
    undoChange,
  };
}
