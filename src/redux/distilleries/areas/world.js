// Model-labelled. ../table.js explains the rows.

export const WORLD = {
  Japan: `
    Yamazaki/山崎; Hakushu/白州=1; Chita/知多=0; Yoichi/余市=2; Miyagikyo/宮城峡; Chichibu/秩父
    Mars Shinshu/Komagatake/駒ヶ岳; Mars Tsunuki/Tsunuki/津貫; Fuji Gotemba; Akkeshi/厚岸
    Kanosuke/嘉之助; Shizuoka; Saburomaru/三郎丸; Nagahama; Sakurao; Eigashima/White Oak Akashi
    Karuizawa/軽井沢; Hanyu/羽生
    *Hibiki/響; *Toki; *Kakubin/角瓶; *Taketsuru/竹鶴; *Akashi; *Iwai; *Nikka~; *Suntory~`,
  Taiwan: 'Kavalan=0; Nantou: Omar',
  India: 'Amrut; Paul John: +Brilliance=0, +Nirvana=0; Rampur=0; Piccadily: Indri',
  Israel: 'Milk & Honey',
  'South Korea': 'Ki One/Three Societies',
  Australia: `
    Starward=0; Sullivans Cove=0; Lark; Hellyers Road; Overeem=0; Archie Rose; Bakery Hill
    Great Southern: Limeburners`,
  'New Zealand': 'Cardrona=0',
  'South Africa': "James Sedgwick: Bain's=0, Three Ships",
  England: `
    Cotswolds=0; Lakes Distillery/The Lakes; St George's Distillery/English Whisky Co; Bimber=0
    Spirit of Yorkshire=0: Filey Bay; White Peak: Wire Works`,
  Wales: 'Penderyn=0: +Celt=1; Aber Falls=0',
  France: 'Warenghem: Armorik; Glann ar Mor=0: Kornog=3; Rozelieures; Hautes Glaces; *Brenne=0',
  Germany: 'Slyrs; St. Kilian; Hercynian: Elsburn',
  Sweden: 'Mackmyra; High Coast; Smögen; Spirit of Hven/Hven',
  Denmark: 'Stauning; Fary Lochan',
  Finland: 'Kyrö; Teerenpeli',
  Norway: 'Aurora Spirit: Bivrost',
  Iceland: 'Eimverk: Flóki',
  Netherlands: 'Zuidam: Millstone',
  Belgium: 'Belgian Owl=0; De Molenberg: Gouden Carolus',
  Italy: 'Puni',
  Switzerland: 'Säntis',
};
