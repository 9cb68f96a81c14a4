import type { ReactElement } from 'react'
import type { PetHistory } from '@/domain/export/pet_history'
import { getVaccineCardContent } from '@/domain/wallet/vaccine_card'
import { useDisplayContext } from '@/hooks/use_display_context'
import { Card } from '../../components/card'
import { DetailRow } from '../../components/detail_row'

export function WalletCardBack({ history }: { history: PetHistory }): ReactElement {
  const { backFields } = getVaccineCardContent(history, useDisplayContext())
  return (
    // Focusable, so that a keyboard can scroll a page that has no other control.
    <Card tabIndex={0}>
      {backFields.map((field, index) => (
        <DetailRow key={index} {...field} />
      ))}
    </Card>
  )
}
