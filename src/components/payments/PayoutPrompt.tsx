interface PayoutPromptProps {
  groupId: string;
}

export function PayoutPrompt(_props: PayoutPromptProps): null {
  return null;
}
