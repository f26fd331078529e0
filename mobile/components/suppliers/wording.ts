/** "Never", "Once", "Twice", "3 times". */
export const timesText = (count: number): string => ['Never', 'Once', 'Twice'][count] ?? `${count} times`;

export const backedOutText = (count: number): string => `Backed out ${timesText(count).toLowerCase()}`;
