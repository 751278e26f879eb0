export interface Action {
  readonly label: string;
  onPress(): void;
}
