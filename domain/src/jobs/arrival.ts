import { dialableNumber } from '../phones';
import { firstName } from '../words';

/** The first number that can be texted from anywhere. The others are local or have an extension. */
export const textableNumber = ({ phones }: { phones: readonly string[] }) =>
  phones.find(phone => dialableNumber(phone) === phone);

export function onMyWayText({
  senderName,
  shopName,
}: {
  senderName: string;
  shopName: string;
}): string {
  return `Hi, this is ${firstName(senderName)} from ${shopName}, on my way to you now.`;
}
