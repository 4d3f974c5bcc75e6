interface Props {
  counterId: string;
}

export function MemberList(_props: Props) {
  return null;
}
