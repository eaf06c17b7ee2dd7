export const EPA_SECTION_608_URL = 'https://www.epa.gov/section608';

export const EPA_CERTIFYING_ORGANIZATIONS_URL = `${EPA_SECTION_608_URL}/section-608-technician-certification-programs`;
