export const DISCLAIMER =
  'Tailkeep does not replace veterinary care. Always confirm dates with your vet.'
