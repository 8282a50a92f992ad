export type SpeciesTables = {
  species: { code: string; nameEn: string; nameDe: string; taxonId: number | null };
};
