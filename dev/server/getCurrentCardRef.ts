import { cards } from '@/domain/card/card';
import { members } from '@/domain/members/member';
import type { Dependencies } from '@/functions/src/dependencies';

/** Returns the `issuerCardRef` of the card that the member would present, whatever its status. */
export async function getCurrentCardRef(
  { database }: Dependencies,
  memberId: string,
): Promise<string> {
  const member = await database.getDocument(members, memberId);
  const cardId = member.currentCardId ?? member.pendingCardId;
  const card = cardId === null ? null : await database.getDocument(cards, cardId);
  if (!card?.issuerCardRef) throw new Error(`${member.displayName} has no issued card.`);
  return card.issuerCardRef;
}
