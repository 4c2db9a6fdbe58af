// The makers of other spirits than whisky, by region, model-labelled. table.js explains the rows.

export const OTHER_SPIRITS = {
  rum: {
    Jamaica: `
      Hampden; Appleton; Worthy Park; Long Pond; Clarendon: Monymusk; New Yarmouth
      *Smith & Cross; *Wray & Nephew; *Myers's`,
    Barbados: "Foursquare: Doorly's, R.L. Seale's; Mount Gay; St Nicholas Abbey",
    Guyana: 'Diamond Distillery: El Dorado; Uitvlugt; Enmore',
    Trinidad: 'Caroni; Angostura',
    Martinique: 'Neisson; Clément; Rhum J.M; Depaz; Trois Rivières; La Favorite',
    Guadeloupe: 'Damoiseau; Bielle; Longueteau',
    Cuba: '*Havana Club; *Santiago de Cuba',
    Haiti: 'Barbancourt',
    'St Lucia': "St Lucia Distillers: Chairman's Reserve, Admiral Rodney",
    Venezuela: '*Diplomático/Botucal; Santa Teresa',
    Guatemala: '*Zacapa#',
    Nicaragua: '*Flor de Caña',
    'Dominican Republic': 'Brugal; Barceló',
  },
  agave: {
    Jalisco: `
      Fortaleza; La Alteña: El Tesoro, Tapatio; Siete Leguas/7 Leguas; Cascahuín; Herradura; Patrón
      *Don Julio#; *Jose Cuervo; *Espolón; *Casamigos; *Clase Azul; *ArteNOM; *Olmeca`,
    Oaxaca: '*Del Maguey; *Rey Campero; Real Minero; *Los Danzantes; *Montelobos; *Alipús',
  },
  brandy: {
    Cognac: '*Hennessy; *Rémy Martin; *Martell; *Courvoisier; *Delamain; Frapin; *Camus',
    Armagnac: '*Darroze; Delord; Laubade',
  },
  gin: {
    England: 'Beefeater; Sipsmith; *Bombay Sapphire',
    Scotland: "*Tanqueray#; *Hendrick's; *Caorunn",
    Islay: '*The Botanist/Botanist#',
    Germany: '*Monkey 47',
  },
};
