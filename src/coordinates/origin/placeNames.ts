/**
 * Names that imply a country, beyond its own name in the seven languages:
 * short forms, capitals, mining regions and agencies. A name that several
 * countries share, such as Amazonas, is left out.
 */
export const PLACE_NAMES: Record<string, string> = {
  SR: 'Surinam, Surinaamse, Surinaams, Surinamese, Paramaribo, Brokopondo, Sipaliwini, Marowijne, Commewijne, Saramacca, Nickerie, Coronie, Wanica, Tapanahony, Coppename, Corantijn, Brownsweg, Afobaka, Benzdorp, Sarakreek, Moengo, Kabalebo, Geologisch Mijnbouwkundige Dienst',
  AO: 'Luanda, Lunda Norte, Lunda Sul',
  AU: 'Queensland, New South Wales, Tasmania, Kalgoorlie',
  BF: 'Burkina, Ouagadougou',
  BO: 'Oruro, Cochabamba, Larecaja',
  BQ: 'Bonaire, Saba, Sint Eustatius',
  BR: 'Brasília, Minas Gerais, Mato Grosso, Rondônia, Roraima, Amapá, Goiás, Tocantins, Maranhão, Itaituba, Estado do Pará, São Paulo',
  CA: 'British Columbia, Ontario, Québec, Yukon, Saskatchewan, Nunavut',
  CD: 'RDC, DRC, Zaïre, Kinshasa, Katanga, Lualaba, Kolwezi, Kivu, Ituri, Maniema, Kasaï, DR Congo, RD Congo, Democratic Republic of Congo, República Democrática del Congo, República Democrática do Congo, 刚果',
  CG: 'Brazzaville, 刚果',
  CI: 'Abidjan, Yamoussoukro',
  CL: 'Antofagasta, Atacama, Coquimbo, Copiapó',
  CN: '中华人民共和国, 国家大地坐标系, 内蒙古, 云南, 贵州, 四川, 新疆, 西藏, 青海, 甘肃, 陕西, 山西, 河南, 河北, 湖南, 湖北, 江西, 广西, 广东, 山东, 辽宁, 吉林, 黑龙江, 安徽, 福建, Inner Mongolia, Yunnan, Sichuan, Xinjiang',
  CO: 'Bogotá, Antioquia, Risaralda, Guainía',
  EC: 'Zamora Chinchipe, Morona Santiago',
  GB: 'Scotland, England, Wales, Northern Ireland',
  GF: 'Guyane, Cayenne, Maripasoula',
  GH: 'Accra, Ashanti, Tarkwa, Obuasi, Kumasi',
  GN: 'Conakry, Boké, Siguiri, Kankan',
  GY: 'British Guiana, Mazaruni, Cuyuni, Potaro, Essequibo, GGMC',
  ID: '印度尼西亚, Kalimantan, Sulawesi, Sumatera, Sumatra, Maluku, Nusa Tenggara, Jawa, Jakarta, Bangka, Kabupaten, Kecamatan',
  KE: 'Nairobi, Kakamega, Migori',
  ML: 'Bamako, Kayes, Sikasso, Kéniéba, Koulikoro',
  MM: 'Burma',
  MX: 'Sonora, Zacatecas, Chihuahua, Estados Unidos Mexicanos',
  MZ: 'Maputo, Cabo Delgado, Nampula, Zambézia',
  NG: 'Abuja, Zamfara, Kaduna, Niger State, Niger Delta',
  PE: 'Madre de Dios, Arequipa, Cajamarca, Cusco, Puno, Lambayeque, Áncash, Tambopata, INGEMMET',
  PH: 'Philippine, Pilipinas, Mindanao, Luzon, Surigao, Benguet, Palawan, Davao, Agusan',
  SN: 'Dakar, Kédougou',
  TL: 'East Timor',
  TZ: 'Dodoma, Dar es Salaam, Geita, Mwanza, Shinyanga, Chunya',
  US: 'Alaska, Arizona, New Mexico, New Jersey, Idaho, Utah, Wyoming',
  ZA: 'Gauteng, Mpumalanga',
  ZM: 'Lusaka, Solwezi, Kitwe',
  ZW: 'Harare, Bulawayo, Mashonaland, Matabeleland',
};

/** Country names that, on a concession paper, are more often something else. */
export const AMBIGUOUS_NAME_PATTERN =
  /^(?:us|reunion|reuniao|mauricio|maurice|granada|jersey|montserrat|guadalupe|san[a-z]+|saomartinho|saobartolomeu|natal|montenegro|palestina)$/;
