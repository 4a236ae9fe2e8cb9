import { buildTemplateReply, maskPersonalData } from '@shelfgrade/core/replies';
import { useMemo, type ReactNode } from 'react';
import { useEditableReply } from '../../hooks/replies/useEditableReply';
import type { TemplateReply } from '../../hooks/replies/useTemplateReply';
import { BuyerMessageCard } from './BuyerMessageCard';
import { ReplyScreen } from './ReplyScreen';
import { SafetySteps } from './SafetySteps';
import { TemplateNote } from './TemplateNote';

export function TemplatedReply({
  value,
  onChange,
}: {
  value: TemplateReply;
  onChange: (value: TemplateReply) => void;
}): ReactNode {
  const { request, savedTemplate, editedText } = value;
  const { maskedText, orderIds } = useMemo(
    () => maskPersonalData(request.message),
    [request.message],
  );
  const reply = useEditableReply({
    options: request,
    baseText: savedTemplate?.text ?? buildTemplateReply(request, maskedText),
    orderIds,
    editedText,
    setText: (text) => onChange({ ...value, editedText: text }),
  });
  return (
    <ReplyScreen
      reply={reply}
      annotations={<TemplateNote reply={reply} savedTemplateName={savedTemplate?.name} />}
    >
      <BuyerMessageCard message={request.message} source={request.source} />
      {request.intent === 'safetyIncident' && <SafetySteps />}
    </ReplyScreen>
  );
}
