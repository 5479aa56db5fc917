import { defineTexts } from '@/lib/texts';

export const searchTexts = defineTexts({
  en: {
    search: 'Search',
    nothingFound: 'Nothing matches this search.',
  },
  vi: {
    search: 'Tìm kiếm',
    nothingFound: 'Không có kết quả phù hợp.',
  },
});
