interface NoticeBoardProps {
  groupId: string;
}

export function NoticeBoard(_props: NoticeBoardProps): null {
  return null;
}
