interface Props {
  counterId: string;
}

export function CounterReminderRow(_props: Props) {
  return null;
}
