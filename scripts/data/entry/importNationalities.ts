import type { NationalityRecord } from '../../../src/reference/entry/nationalities';
import { writeDataset } from '../files';

/** Model-labelled. A country is left out where its name is the clearer form before "passport". */
const ADJECTIVES = `
AD Andorran, AE Emirati, AF Afghan, AL Albanian, AM Armenian, AO Angolan, AR Argentine,
AT Austrian, AU Australian, AZ Azerbaijani, BA Bosnian, BB Barbadian, BD Bangladeshi, BE Belgian,
BG Bulgarian, BH Bahraini, BI Burundian, BJ Beninese, BN Bruneian, BO Bolivian, BR Brazilian,
BS Bahamian, BT Bhutanese, BY Belarusian, BZ Belizean, CA Canadian, CF Central African, CH Swiss,
CI Ivorian, CL Chilean, CM Cameroonian, CN Chinese, CO Colombian, CR Costa Rican, CU Cuban,
CV Cape Verdean, CY Cypriot, CZ Czech, DE German, DJ Djiboutian, DK Danish, DZ Algerian,
EC Ecuadorian, EE Estonian, EG Egyptian, ER Eritrean, ES Spanish, ET Ethiopian, FI Finnish,
FJ Fijian, FM Micronesian, FR French, GA Gabonese, GB British, GD Grenadian, GE Georgian,
GH Ghanaian, GM Gambian, GN Guinean, GR Greek, GT Guatemalan, GY Guyanese, HN Honduran,
HR Croatian, HT Haitian, HU Hungarian, ID Indonesian, IE Irish, IL Israeli, IN Indian, IQ Iraqi,
IR Iranian, IS Icelandic, IT Italian, JM Jamaican, JO Jordanian, JP Japanese, KE Kenyan,
KG Kyrgyz, KH Cambodian, KM Comorian, KP North Korean, KR South Korean, KW Kuwaiti,
KZ Kazakhstani, LA Lao, LB Lebanese, LC St Lucian, LK Sri Lankan, LR Liberian, LT Lithuanian,
LV Latvian, LY Libyan, MA Moroccan, MC Monegasque, MD Moldovan, ME Montenegrin, MG Malagasy,
MH Marshallese, ML Malian, MN Mongolian, MR Mauritanian, MT Maltese, MU Mauritian, MV Maldivian,
MW Malawian, MX Mexican, MY Malaysian, MZ Mozambican, NA Namibian, NG Nigerian, NI Nicaraguan,
NL Dutch, NO Norwegian, NP Nepali, NR Nauruan, OM Omani, PA Panamanian, PE Peruvian,
PH Philippine, PK Pakistani, PL Polish, PS Palestinian, PT Portuguese, PW Palauan, PY Paraguayan,
QA Qatari, RO Romanian, RS Serbian, RU Russian, RW Rwandan, SA Saudi, SD Sudanese, SE Swedish,
SG Singaporean, SI Slovenian, SK Slovak, SL Sierra Leonean, SN Senegalese, SO Somali,
SR Surinamese, SS South Sudanese, SV Salvadoran, SY Syrian, TD Chadian, TG Togolese, TH Thai,
TJ Tajik, TL Timorese, TM Turkmen, TN Tunisian, TO Tongan, TR Turkish, TV Tuvaluan, TW Taiwanese,
TZ Tanzanian, UA Ukrainian, UG Ugandan, US US, UY Uruguayan, UZ Uzbek, VA Vatican, VE Venezuelan,
VN Vietnamese, WS Samoan, XK Kosovan, YE Yemeni, ZA South African, ZM Zambian, ZW Zimbabwean`;

export function importNationalities(): void {
  writeDataset('entry/nationalities.json', {
    title: 'Names of nationalities',
    sources: [{ name: 'Model-labelled for Runup', licence: 'Facts only' }],
    records: ADJECTIVES.trim()
      .split(/,\s/)
      .map((item): NationalityRecord => [item.slice(0, 2), item.slice(3)]),
  });
}
