import {
  findReplyViolations,
  getRuleLanguage,
  listBlanks,
  restoreOrderIds,
  type ReplyOptions,
  type ReplyViolation,
} from '@shelfgrade/core/replies';
import { useMemo } from 'react';
import { useReplyLibrary } from './useReplyLibrary';

interface ReplySource {
  options: ReplyOptions;
  /** The draft or template, masked and unsigned. */
  baseText: string;
  orderIds: string[];
  editedText: string | undefined;
  /** Undefined returns to `baseText`. */
  setText: (text: string | undefined) => void;
}

export interface EditableReply extends ReplySource {
  text: string;
  unsignedText: string;
  violations: ReplyViolation[];
  blanks: string[];
}

/** Completes a draft with its order IDs and the signature, and checks the current text. */
export function useEditableReply(source: ReplySource): EditableReply {
  const signature = useReplyLibrary().data?.signature;
  const signatureLines = signature ? `\n${signature}` : '';
  const text =
    source.editedText ?? restoreOrderIds(source.baseText, source.orderIds) + signatureLines;
  const language = getRuleLanguage(source.options.language);
  const violations = useMemo(() => findReplyViolations(text, language), [text, language]);
  return {
    ...source,
    text,
    unsignedText: text.endsWith(signatureLines)
      ? text.slice(0, text.length - signatureLines.length)
      : text,
    violations,
    blanks: listBlanks(text),
  };
}
