# Credits by crystal slug, cover first. `path` is relative to `import_guide_photos --directory`.
acanthite:
- path: acanthite/1.jpg
  commons_file_name: Acanthite - Imiter mine, Jbel Saghro, Tinghir, Drâa-Tafilalet, Morocco.jpg
  author: Ivar Leidus
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Acanthite_-_Imiter_mine,_Jbel_Saghro,_Tinghir,_Dr%C3%A2a-Tafilalet,_Morocco.jpg
actinolite:
- path: actinolite/1.jpg
  commons_file_name: Actinolite amphibole (California, USA) (32545259415).jpg
  author: James St. John
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://commons.wikimedia.org/wiki/File:Actinolite_amphibole_(California,_USA)_(32545259415).jpg
- path: actinolite/2.jpg
  commons_file_name: Actinolite Portugal.jpg
  author: Didier Descouens
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Actinolite_Portugal.jpg
adamite:
- path: adamite/1.jpg
  commons_file_name: Adamitemexique1.jpg
  author: Didier Descouens
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Adamitemexique1.jpg
adularia:
- path: adularia/1.jpg
  commons_file_name: AdulaireSuisse2.jpg
  author: Didier Descouens
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:AdulaireSuisse2.jpg
aegirine:
- path: aegirine/1.jpg
  commons_file_name: Aegirine-Orthoclase-114177.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Aegirine-Orthoclase-114177.jpg
- path: aegirine/2.jpg
  commons_file_name: Aegirine. Lagendal, Larvik, Norway-9148.jpg
  author: Raimond Spekking
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Aegirine._Lagendal,_Larvik,_Norway-9148.jpg
agate:
- path: agate/1.jpg
  commons_file_name: Malawi Agate (Malawi, southeastern Africa) (32734668126).jpg
  author: James St. John
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://commons.wikimedia.org/wiki/File:Malawi_Agate_(Malawi,_southeastern_Africa)_(32734668126).jpg
- path: agate/2.jpg
  commons_file_name: Banded agate from Mexico (cropped).jpg
  author: 峠 武宏
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Banded_agate_from_Mexico_(cropped).jpg
- path: agate/3.jpg
  commons_file_name: Achat Mineral aus Brasilien.jpg
  author: Burkhard Mücke
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Achat_Mineral_aus_Brasilien.jpg
albite:
- path: albite/1.jpg
  commons_file_name: Albite2.jpg
  author: Didier Descouens
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Albite2.jpg
- path: albite/2.jpg
  commons_file_name: Albita, Riudarenes.jpg
  author: Joan GarciaBadalona
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Albita,_Riudarenes.jpg
almandine:
- path: almandine/1.jpg
  commons_file_name: Almandine garnet (Madison County, North Carolina, USA) 2.jpg
  author: James St. John
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://commons.wikimedia.org/wiki/File:Almandine_garnet_(Madison_County,_North_Carolina,_USA)_2.jpg
- path: almandine/2.jpg
  commons_file_name: Almandine J1.jpg
  author: Jamain
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Almandine_J1.jpg
- path: almandine/3.jpg
  commons_file_name: Almandin.jpg
  author: Didier Descouens
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Almandin.jpg
amazonite:
- path: amazonite/1.jpg
  commons_file_name: Amazonite 2 (31810070543).jpg
  author: James St. John
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://commons.wikimedia.org/wiki/File:Amazonite_2_(31810070543).jpg
- path: amazonite/2.jpg
  commons_file_name: Microcline feldspar variety amazonite.jpg
  author: Eric Hunt
  licence: CC BY-SA 2.5
  licence_url: https://creativecommons.org/licenses/by-sa/2.5/
  source_url: https://commons.wikimedia.org/wiki/File:Microcline_feldspar_variety_amazonite.jpg
amber:
- path: amber/1.jpg
  commons_file_name: Tumble-polished Baltic amber 2.jpg
  author: W.carter
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Tumble-polished_Baltic_amber_2.jpg
- path: amber/2.jpg
  commons_file_name: Pinus succinifera amber.jpg
  author: Ghedo
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Pinus_succinifera_amber.jpg
- path: amber/3.jpg
  commons_file_name: ''
  author: James St. John
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://www.flickr.com/photos/47445767@N05/49426848201
amblygonite:
- path: amblygonite/1.jpg
  commons_file_name: Estonian Museum of Natural History Specimen No 202251 photo (g27 g27-601 1 jpg).jpg
  author: Mai Seppel
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Estonian_Museum_of_Natural_History_Specimen_No_202251_photo_(g27_g27-601_1_jpg).jpg
amethyst:
- path: amethyst/1.jpg
  commons_file_name: Amatista Laye 2.jpg
  author: Gonzalo Devia
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Amatista_Laye_2.jpg
- path: amethyst/2.jpg
  commons_file_name: Amethyst. Magaliesburg, South Africa.jpg
  author: JJ Harrison (https://jjharrison.com.au/)
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Amethyst._Magaliesburg,_South_Africa.jpg
ametrine:
- path: ametrine/1.jpg
  commons_file_name: Ametrin from Bolivia.jpg
  author: Ra'ike
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Ametrin_from_Bolivia.jpg
analcime:
- path: analcime/1.jpg
  commons_file_name: Analcime - Kahwan Mountain, Semnan, Iran.jpg
  author: Ivar Leidus
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Analcime_-_Kahwan_Mountain,_Semnan,_Iran.jpg
- path: analcime/2.jpg
  commons_file_name: Analcime-206372.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Analcime-206372.jpg
- path: analcime/3.jpg
  commons_file_name: Analcime-146771.jpg
  author: John Sobolewski (JSS)
  licence: CC BY 3.0
  licence_url: https://creativecommons.org/licenses/by/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Analcime-146771.jpg
anatase:
- path: anatase/1.jpg
  commons_file_name: Anatase Oisans.jpg
  author: Didier Descouens
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Anatase_Oisans.jpg
andalusite:
- path: andalusite/1.jpg
  commons_file_name: Andalusite - Malacheta, Minas Gerais, Brazil.jpg
  author: Ivar Leidus
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Andalusite_-_Malacheta,_Minas_Gerais,_Brazil.jpg
- path: andalusite/2.jpg
  commons_file_name: Andalusite23.jpg
  author: Moha112100
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Andalusite23.jpg
andradite:
- path: andradite/1.jpg
  commons_file_name: Andradit aus Wladiwostok.jpg
  author: Burkhard Mücke
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Andradit_aus_Wladiwostok.jpg
- path: andradite/2.jpg
  commons_file_name: Andradite-38506.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Andradite-38506.jpg
anglesite:
- path: anglesite/1.jpg
  commons_file_name: Anglésite-touizit Monocristal.jpg
  author: Didier Descouens
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Angl%C3%A9site-touizit_Monocristal.jpg
- path: anglesite/2.jpg
  commons_file_name: Anglésite2 (Maroc).jpg
  author: Parent Géry
  licence: Public domain
  licence_url: ''
  source_url: https://commons.wikimedia.org/wiki/File:Angl%C3%A9site2_(Maroc).jpg
anhydrite:
- path: anhydrite/1.jpg
  commons_file_name: Anhydrite Arnave.jpg
  author: Didier Descouens
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Anhydrite_Arnave.jpg
ankerite:
- path: ankerite/1.jpg
  commons_file_name: Quartz; ankerite (48723944433).jpg
  author: Auckland Museum Collections from Auckland, Aotearoa New Zealand
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://commons.wikimedia.org/wiki/File:Quartz;_ankerite_(48723944433).jpg
annabergite:
- path: annabergite/1.jpg
  commons_file_name: Annabergite-Siderite- Grece-1.jpg
  author: Didier Descouens
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Annabergite-Siderite-_Grece-1.jpg
anthophyllite:
- path: anthophyllite/1.jpg
  commons_file_name: Anthophyllite Suède Fond.jpg
  author: Didier Descouens
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Anthophyllite_Su%C3%A8de_Fond.jpg
apache-tear:
- path: apache-tear/1.jpg
  commons_file_name: Apache Tears (2932193009).jpg
  author: Stephanie Clifford from Arlington, VA, USA
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://commons.wikimedia.org/wiki/File:Apache_Tears_(2932193009).jpg
apatite:
- path: apatite/1.jpg
  commons_file_name: Apatite.JPG
  author: The original uploader was Mlpc7 at French Wikipedia.
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Apatite.JPG
- path: apatite/2.jpg
  commons_file_name: Apatite taillée.jpg
  author: Didier Descouens
  licence: CC BY 3.0
  licence_url: https://creativecommons.org/licenses/by/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Apatite_taill%C3%A9e.jpg
- path: apatite/3.jpg
  commons_file_name: Apatite on Siderite (13156440584).jpg
  author: Thomas Spann
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://commons.wikimedia.org/wiki/File:Apatite_on_Siderite_(13156440584).jpg
apophyllite:
- path: apophyllite/1.jpg
  commons_file_name: Apophylliterio.jpg
  author: Didier Descouens
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Apophylliterio.jpg
aquamarine:
- path: aquamarine/1.jpg
  commons_file_name: Aquamarine P1000141.JPG
  author: Gunnar Ries Amphibol
  licence: CC BY-SA 2.5
  licence_url: https://creativecommons.org/licenses/by-sa/2.5/
  source_url: https://commons.wikimedia.org/wiki/File:Aquamarine_P1000141.JPG
- path: aquamarine/3.jpg
  commons_file_name: Aquamarine (GeoDIL number - 2732).jpg
  author: Darla Sondrol
  licence: CC0
  licence_url: https://creativecommons.org/publicdomain/zero/1.0/
  source_url: https://commons.wikimedia.org/wiki/File:Aquamarine_(GeoDIL_number_-_2732).jpg
aragonite:
- path: aragonite/1.jpg
  commons_file_name: Aragonite mineral.jpg
  author: Aerra Carnicom
  licence: CC BY-SA 2.0
  licence_url: https://creativecommons.org/licenses/by-sa/2.0/
  source_url: https://commons.wikimedia.org/wiki/File:Aragonite_mineral.jpg
- path: aragonite/2.jpg
  commons_file_name: Aragonite crystal - Los Molinillos, Ceunca, Spain - 4x3.6x3.5cm 100g.jpg
  author: JJ Harrison (https://www.jjharrison.com.au/)
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Aragonite_crystal_-_Los_Molinillos,_Ceunca,_Spain_-_4x3.6x3.5cm_100g.jpg
- path: aragonite/3.jpg
  commons_file_name: ''
  author: eskel_kreig
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://www.flickr.com/photos/130154986@N04/28019794165
arsenic:
- path: arsenic/1.jpg
  commons_file_name: Arsenic-24481.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Arsenic-24481.jpg
arsenopyrite:
- path: arsenopyrite/1.jpg
  commons_file_name: Arsenopyrite-23228.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Arsenopyrite-23228.jpg
atacamite:
- path: atacamite/1.jpg
  commons_file_name: Atacamite on malachite - Mt Gunson mines, South Australia.jpg
  author: Ivar Leidus
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Atacamite_on_malachite_-_Mt_Gunson_mines,_South_Australia.jpg
augite:
- path: augite/1.jpg
  commons_file_name: Augite Rwanda.jpg
  author: Didier Descouens
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Augite_Rwanda.jpg
- path: augite/2.jpg
  commons_file_name: Augite (GeoDIL number - 403).jpg
  author: Shannon Heinle
  licence: CC0
  licence_url: https://creativecommons.org/publicdomain/zero/1.0/
  source_url: https://commons.wikimedia.org/wiki/File:Augite_(GeoDIL_number_-_403).jpg
aurichalcite:
- path: aurichalcite/1.jpg
  commons_file_name: Aurichalciteescouloubre.jpg
  author: Didier Descouens
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Aurichalciteescouloubre.jpg
autunite:
- path: autunite/1.jpg
  commons_file_name: Autunite-66570.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Autunite-66570.jpg
- path: autunite/2.jpg
  commons_file_name: Autunite carrière Les Oudots.jpg
  author: Didier Descouens
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Autunite_carri%C3%A8re_Les_Oudots.jpg
axinite:
- path: axinite/1.jpg
  commons_file_name: Axinite-Mn - Canta, Lima, Peru.jpg
  author: Ivar Leidus
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Axinite-Mn_-_Canta,_Lima,_Peru.jpg
azurite:
- path: azurite/1.jpg
  commons_file_name: Azurite - New Nevada Lode, La Sal, Utah, USA.jpg
  author: Ivar Leidus
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Azurite_-_New_Nevada_Lode,_La_Sal,_Utah,_USA.jpg
- path: azurite/2.jpg
  commons_file_name: Azurite-sn156a.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Azurite-sn156a.jpg
- path: azurite/3.jpg
  commons_file_name: Azurite-20192.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Azurite-20192.jpg
babingtonite:
- path: babingtonite/1.jpg
  commons_file_name: 8202M-babingtonite.jpg
  author: CarlesMillan
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:8202M-babingtonite.jpg
barite:
- path: barite/2.jpg
  commons_file_name: Harvard Museum of Natural History. Barite (Cumberland). Cumbria, England (DerHexer) 2012-07-20 1.jpg
  author: DerHexer, Wikimedia Commons
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Harvard_Museum_of_Natural_History._Barite_(Cumberland)._Cumbria,_England_(DerHexer)_2012-07-20_1.jpg
- path: barite/3.jpg
  commons_file_name: Barite - Cerro Warihuyn, Miraflores, Huamalies, Huanuco, Peru.jpg
  author: Ivar Leidus
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Barite_-_Cerro_Warihuyn,_Miraflores,_Huamalies,_Huanuco,_Peru.jpg
barytocalcite:
- path: barytocalcite/1.jpg
  commons_file_name: Barytocalcite-230536.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Barytocalcite-230536.jpg
bastnasite:
- path: bastnasite/1.jpg
  commons_file_name: Bastnasite-(Ce)-251560.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Bastnasite-(Ce)-251560.jpg
- path: bastnasite/2.jpg
  commons_file_name: Bastnaesit Burundi.jpg
  author: Kouame
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Bastnaesit_Burundi.jpg
benitoite:
- path: benitoite/1.jpg
  commons_file_name: Benitoite HD.jpg
  author: Didier Descouens
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Benitoite_HD.jpg
beryl:
- path: beryl/1.jpg
  commons_file_name: Beryl-0128-01a.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Beryl-0128-01a.jpg
- path: beryl/2.jpg
  commons_file_name: Beryl-27322.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Beryl-27322.jpg
- path: beryl/3.jpg
  commons_file_name: Estonian Museum of Natural History Specimen No 202549 photo (g27 g27-894 1 jpg).jpg
  author: Mai Seppel
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Estonian_Museum_of_Natural_History_Specimen_No_202549_photo_(g27_g27-894_1_jpg).jpg
biotite:
- path: biotite/1.jpg
  commons_file_name: ''
  author: Department of Geology, TalTech
  licence: CC BY 4.0
  licence_url: https://creativecommons.org/licenses/by/4.0/
  source_url: https://www.europeana.eu/item/11624/TESTXGITXTALTECHXGITXESTONIAX757X729
- path: biotite/3.jpg
  commons_file_name: Biotite aggregate - Ochtendung, Eifel, Germany.jpg
  author: Fred Kruijen
  licence: CC BY-SA 3.0 nl
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/nl/
  source_url: https://commons.wikimedia.org/wiki/File:Biotite_aggregate_-_Ochtendung,_Eifel,_Germany.jpg
bismuth:
- path: bismuth/2.jpg
  commons_file_name: Native bismuth (GeoDIL number - 884).jpg
  author: Darla Sondrol
  licence: CC0
  licence_url: https://creativecommons.org/publicdomain/zero/1.0/
  source_url: https://commons.wikimedia.org/wiki/File:Native_bismuth_(GeoDIL_number_-_884).jpg
bixbyite:
- path: bixbyite/1.jpg
  commons_file_name: Bixbyite-160214.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Bixbyite-160214.jpg
black-onyx:
- path: onyx/1.jpg
  commons_file_name: Onyx.jpg
  author: Simon Eugster --Simon 14:41, 11 April 2006 (UTC)
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Onyx.jpg
- path: onyx/2.jpg
  commons_file_name: Black oval onyx cabochons 2.jpg
  author: W.carter
  licence: CC BY 4.0
  licence_url: https://creativecommons.org/licenses/by/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Black_oval_onyx_cabochons_2.jpg
- path: onyx/3.jpg
  commons_file_name: ''
  author: Mauro Cateb
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://www.flickr.com/photos/69102917@N06/6358571821
black-opal:
- path: black-opal/1.jpg
  commons_file_name: Precious opal (Lightning Ridge, New South Wales, Australia) 4 (29911429675).jpg
  author: James St. John
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://commons.wikimedia.org/wiki/File:Precious_opal_(Lightning_Ridge,_New_South_Wales,_Australia)_4_(29911429675).jpg
black-tourmaline:
- path: black-tourmaline/1.jpg
  commons_file_name: Schorl - Galiléia, Minas Gerais, Brazil.jpg
  author: Ivar Leidus
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Schorl_-_Galil%C3%A9ia,_Minas_Gerais,_Brazil.jpg
bloodstone:
- path: bloodstone/1.jpg
  commons_file_name: Quarz - Heliotrop (Blutjaspis).JPG
  author: 'Ra''ike (see also: de:Benutzer:Ra''ike)'
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Quarz_-_Heliotrop_(Blutjaspis).JPG
- path: bloodstone/2.jpg
  commons_file_name: ''
  author: steph.clifford
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://www.flickr.com/photos/30486689@N08/2932194891
blue-chalcedony:
- path: blue-chalcedony/1.jpg
  commons_file_name: Blue high oval chalcedony cabochon 1.jpg
  author: W.carter
  licence: CC BY 4.0
  licence_url: https://creativecommons.org/licenses/by/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Blue_high_oval_chalcedony_cabochon_1.jpg
blue-lace-agate:
- path: blue-lace-agate/1.jpg
  commons_file_name: ''
  author: Steph Clifford
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://www.flickr.com/photos/30486689@N08/2932215721
blue-tigers-eye:
- path: hawks-eye/1.jpg
  commons_file_name: Blue tiger eye - falcon eye.jpg
  author: Linas Juozėnas
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Blue_tiger_eye_-_falcon_eye.jpg
blue-topaz:
- path: blue-topaz/1.jpg
  commons_file_name: Blue topaz - a.JPG
  author: Mauro Cateb
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Blue_topaz_-_a.JPG
borax:
- path: borax/1.jpg
  commons_file_name: Borax crystals.jpg
  author: Aram Dulyan (User:Aramgutang)
  licence: Public domain
  licence_url: ''
  source_url: https://commons.wikimedia.org/wiki/File:Borax_crystals.jpg
- path: borax/2.jpg
  commons_file_name: Borax-150039.jpg
  author: Leon Hupperichs
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Borax-150039.jpg
bornite:
- path: bornite/1.jpg
  commons_file_name: Bornite displayed at Mining Museum of Akita University.jpg
  author: 掬茶
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Bornite_displayed_at_Mining_Museum_of_Akita_University.jpg
- path: bornite/2.jpg
  commons_file_name: Bornite-105006.jpg
  author: Leon Hupperichs
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Bornite-105006.jpg
- path: bornite/3.jpg
  commons_file_name: Bornite-Quartz-135210.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Bornite-Quartz-135210.jpg
boulder-opal:
- path: boulder-opal/1.jpg
  commons_file_name: Opal from Yowah, Queensland, Australia 2.jpg
  author: JJ Harrison
  licence: CC BY-SA 2.5
  licence_url: https://creativecommons.org/licenses/by-sa/2.5/
  source_url: https://commons.wikimedia.org/wiki/File:Opal_from_Yowah,_Queensland,_Australia_2.jpg
bournonite:
- path: bournonite/1.jpg
  commons_file_name: 2522M-bournonite1.jpg
  author: CarlesMillan
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:2522M-bournonite1.jpg
- path: bournonite/2.jpg
  commons_file_name: Bournonite (La Oroya, Peru).jpg
  author: James St. John
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://commons.wikimedia.org/wiki/File:Bournonite_(La_Oroya,_Peru).jpg
brazilianite:
- path: brazilianite/1.jpg
  commons_file_name: Brazilianite-monocristal.jpg
  author: Didier Descouens
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Brazilianite-monocristal.jpg
brochantite:
- path: brochantite/1.jpg
  commons_file_name: Brochantite from Goulmima, Errachidia Province, Morocco.jpg
  author: Zbynek Burival
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Brochantite_from_Goulmima,_Errachidia_Province,_Morocco.jpg
bronzite:
- path: bronzite/1.jpg
  commons_file_name: Bronzite - Variety of Enstatite.jpg
  author: 'Ra''ike (see also: de:Benutzer:Ra''ike)'
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Bronzite_-_Variety_of_Enstatite.jpg
brookite:
- path: brookite/1.jpg
  commons_file_name: Brookite sur quartz 170308 2.jpg
  author: Vassil
  licence: Public domain
  licence_url: ''
  source_url: https://commons.wikimedia.org/wiki/File:Brookite_sur_quartz_170308_2.jpg
brucite:
- path: brucite/1.jpg
  commons_file_name: Brucite-215491.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Brucite-215491.jpg
cacoxenite:
- path: cacoxenite/1.jpg
  commons_file_name: Cacoxenite-94189.jpg
  author: Christian Rewitzer
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Cacoxenite-94189.jpg
calcite:
- path: calcite/1.jpg
  commons_file_name: Calcite crystal (GeoDIL number - 698).jpg
  author: Nessa Eull
  licence: CC0
  licence_url: https://creativecommons.org/publicdomain/zero/1.0/
  source_url: https://commons.wikimedia.org/wiki/File:Calcite_crystal_(GeoDIL_number_-_698).jpg
- path: calcite/2.jpg
  commons_file_name: Calcite (Mexique) .jpg
  author: Géry PARENT
  licence: Public domain
  licence_url: ''
  source_url: https://commons.wikimedia.org/wiki/File:Calcite_(Mexique)_.jpg
- path: calcite/3.jpg
  commons_file_name: ''
  author: Department of Geology, TalTech
  licence: CC BY 4.0
  licence_url: https://creativecommons.org/licenses/by/4.0/
  source_url: https://www.europeana.eu/item/11624/TESTXGITXTALTECHXGITXESTONIAX757X1622
cancrinite:
- path: cancrinite/1.jpg
  commons_file_name: Cancrinite1 Bellerberg RuudKoorn-7.jpg
  author: Henk Smeets – tomeikminerals.com
  licence: CC BY 4.0
  licence_url: https://creativecommons.org/licenses/by/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Cancrinite1_Bellerberg_RuudKoorn-7.jpg
- path: cancrinite/2.jpg
  commons_file_name: Cancrinite-Sodalite-Nepheline-222524.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Cancrinite-Sodalite-Nepheline-222524.jpg
carnelian:
- path: carnelian/1.jpg
  commons_file_name: ''
  author: jaja_1985
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://www.flickr.com/photos/25326737@N00/177995017
- path: carnelian/2.jpg
  commons_file_name: Carnelian from New Jersey.jpg
  author: Kelly Nash
  licence: CC BY 3.0
  licence_url: https://creativecommons.org/licenses/by/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Carnelian_from_New_Jersey.jpg
- path: carnelian/3.jpg
  commons_file_name: Quartz and carnelian.jpg
  author: Сергей 6662
  licence: CC0
  licence_url: https://creativecommons.org/publicdomain/zero/1.0/
  source_url: https://commons.wikimedia.org/wiki/File:Quartz_and_carnelian.jpg
carnotite:
- path: carnotite/1.jpg
  commons_file_name: Carnotite AZ AndersonMine PvdL-9.jpg
  author: Henk Smeets – tomeikminerals.com
  licence: CC BY 4.0
  licence_url: https://creativecommons.org/licenses/by/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Carnotite_AZ_AndersonMine_PvdL-9.jpg
carrollite:
- path: carrollite/1.jpg
  commons_file_name: Carrollite02.jpg
  author: Strickja
  licence: Public domain
  licence_url: ''
  source_url: https://commons.wikimedia.org/wiki/File:Carrollite02.jpg
cassiterite:
- path: cassiterite/1.jpg
  commons_file_name: 4447M-cassiterite.jpg
  author: CarlesMillan
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:4447M-cassiterite.jpg
- path: cassiterite/2.jpg
  commons_file_name: Cassiterite - Mt Bischoff mine, Waratah, Tasmania, Australia.jpg
  author: Ralph Bottrill
  licence: CC BY 3.0
  licence_url: https://creativecommons.org/licenses/by/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Cassiterite_-_Mt_Bischoff_mine,_Waratah,_Tasmania,_Australia.jpg
- path: cassiterite/3.jpg
  commons_file_name: Cassiterite1.jpg
  author: Didier Descouens
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Cassiterite1.jpg
cats-eye:
- path: cats-eye-chrysoberyl/1.jpg
  commons_file_name: Cymophane.jpg
  author: Gemshare at English Wikipedia
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Cymophane.jpg
cavansite:
- path: cavansite/1.jpg
  commons_file_name: Cavansite sur stilbite 170308.jpg
  author: Vassil
  licence: Public domain
  licence_url: ''
  source_url: https://commons.wikimedia.org/wiki/File:Cavansite_sur_stilbite_170308.jpg
celestite:
- path: celestite/1.jpg
  commons_file_name: Celestine - Sakoany deposit, Katsepy, Mitsinjo, Boeny, Madagascar.jpg
  author: Ivar Leidus
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Celestine_-_Sakoany_deposit,_Katsepy,_Mitsinjo,_Boeny,_Madagascar.jpg
- path: celestite/2.jpg
  commons_file_name: Celestina 2 editada.jpg
  author: Francisco Manuel Ruiz Contreras
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Celestina_2_editada.jpg
- path: celestite/3.jpg
  commons_file_name: Celestite crystal crust.jpg
  author: Aram Dulyan (User:Aramgutang)
  licence: Public domain
  licence_url: ''
  source_url: https://commons.wikimedia.org/wiki/File:Celestite_crystal_crust.jpg
cerussite:
- path: cerussite/1.jpg
  commons_file_name: Cerussite - Nakhlak mine, Anarak, Esfahan, Iran.jpg
  author: Ivar Leidus
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Cerussite_-_Nakhlak_mine,_Anarak,_Esfahan,_Iran.jpg
- path: cerussite/2.jpg
  commons_file_name: Cerussite (GeoDIL number - 734).jpg
  author: Darla Sondrol
  licence: CC0
  licence_url: https://creativecommons.org/publicdomain/zero/1.0/
  source_url: https://commons.wikimedia.org/wiki/File:Cerussite_(GeoDIL_number_-_734).jpg
chabazite:
- path: chabazite/1.jpg
  commons_file_name: Chabazite Tchéquie.jpg
  author: Didier Descouens
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Chabazite_Tch%C3%A9quie.jpg
chalcanthite:
- path: chalcanthite/1.jpg
  commons_file_name: Chalcanthite - streak color.JPG
  author: Ra'ike
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Chalcanthite_-_streak_color.JPG
chalcedony:
- path: chalcedony/1.jpg
  commons_file_name: Blue high oval chalcedony cabochon 1.jpg
  author: W.carter
  licence: CC BY 4.0
  licence_url: https://creativecommons.org/licenses/by/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Blue_high_oval_chalcedony_cabochon_1.jpg
chalcocite:
- path: chalcocite/1.jpg
  commons_file_name: Chalcocite-23225.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Chalcocite-23225.jpg
chalcopyrite:
- path: chalcopyrite/1.jpg
  commons_file_name: Chalcopyrite with marcasite (GeoDIL number - 1052).jpg
  author: Darla Sondrol
  licence: CC0
  licence_url: https://creativecommons.org/publicdomain/zero/1.0/
  source_url: https://commons.wikimedia.org/wiki/File:Chalcopyrite_with_marcasite_(GeoDIL_number_-_1052).jpg
- path: chalcopyrite/2.jpg
  commons_file_name: Chalcopyrite-199453.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Chalcopyrite-199453.jpg
charoite:
- path: charoite/1.jpg
  commons_file_name: ''
  author: James St. John
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://www.flickr.com/photos/47445767@N05/14912837310
- path: charoite/2.jpg
  commons_file_name: Charoite MFrey.jpg
  author: 'derivative work: MichaelFrey (talk) Czaroit_płytka,_Rosja.jpg: Kluka'
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Charoite_MFrey.jpg
- path: charoite/3.jpg
  commons_file_name: Czaroit1.jpg
  author: Piotr Sosnowski
  licence: CC BY 3.0
  licence_url: https://creativecommons.org/licenses/by/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Czaroit1.jpg
chiastolite:
- path: chiastolite/1.jpg
  commons_file_name: Chiastolite 2581.jpg
  author: Vassil
  licence: Public domain
  licence_url: ''
  source_url: https://commons.wikimedia.org/wiki/File:Chiastolite_2581.jpg
chromite:
- path: chromite/1.jpg
  commons_file_name: Chromite.jpg
  author: Weinrich Minerals, Inc.
  licence: Public domain
  licence_url: ''
  source_url: https://commons.wikimedia.org/wiki/File:Chromite.jpg
chrysoberyl:
- path: chrysoberyl/1.jpg
  commons_file_name: Chrysoberyl-21142.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Chrysoberyl-21142.jpg
- path: chrysoberyl/2.jpg
  commons_file_name: Chrysoberyl-282796.jpg
  author: Matteo Chinellato
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Chrysoberyl-282796.jpg
- path: chrysoberyl/3.jpg
  commons_file_name: Coleccion Folch Crisoberilo Brasil.jpg
  author: Fabre Minerals
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Coleccion_Folch_Crisoberilo_Brasil.jpg
chrysocolla:
- path: chrysocolla/1.jpg
  commons_file_name: Chrysocolla-230109.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Chrysocolla-230109.jpg
- path: chrysocolla/2.jpg
  commons_file_name: Chrysokoll.jpg
  author: 'Ra''ike (see also: de:Benutzer:Ra''ike)'
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Chrysokoll.jpg
- path: chrysocolla/3.jpg
  commons_file_name: Chrysocolla.jpg
  author: Lloyd.james0615
  licence: CC BY 3.0
  licence_url: https://creativecommons.org/licenses/by/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Chrysocolla.jpg
chrysoprase:
- path: chrysoprase/1.jpg
  commons_file_name: ''
  author: James St. John
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://www.flickr.com/photos/47445767@N05/32132827260
- path: chrysoprase/2.jpg
  commons_file_name: Chrysopraz-tumble polished stone.jpg
  author: 'Ra''ike (see also: de:Benutzer:Ra''ike)'
  licence: CC BY 2.5
  licence_url: https://creativecommons.org/licenses/by/2.5/
  source_url: https://commons.wikimedia.org/wiki/File:Chrysopraz-tumble_polished_stone.jpg
- path: chrysoprase/3.jpg
  commons_file_name: Chrysoprase - Brazil (2933074084).jpg
  author: Stephanie Clifford
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://commons.wikimedia.org/wiki/File:Chrysoprase_-_Brazil_(2933074084).jpg
chrysotile:
- path: chrysotile/1.jpg
  commons_file_name: Chrysotile 1.jpg
  author: Eurico Zimbres
  licence: CC BY-SA 2.5
  licence_url: https://creativecommons.org/licenses/by-sa/2.5/
  source_url: https://commons.wikimedia.org/wiki/File:Chrysotile_1.jpg
cinnabar:
- path: cinnabar/1.jpg
  commons_file_name: Cinnabar on Dolomite.jpg
  author: JJ Harrison (https://www.jjharrison.com.au/)
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Cinnabar_on_Dolomite.jpg
- path: cinnabar/2.jpg
  commons_file_name: Cinnabarit 01.jpg
  author: H. Zell
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Cinnabarit_01.jpg
- path: cinnabar/3.jpg
  commons_file_name: Cinnabar09.jpg
  author: Reno Chris at English Wikipedia
  licence: Public domain
  licence_url: ''
  source_url: https://commons.wikimedia.org/wiki/File:Cinnabar09.jpg
citrine:
- path: citrine/1.jpg
  commons_file_name: ''
  author: Angel Lite Photography
  licence: Public domain mark
  licence_url: ''
  source_url: https://www.flickr.com/photos/136038519@N08/23196258320
- path: citrine/3.jpg
  commons_file_name: Citrine taillee.jpg
  author: Didier Descouens
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Citrine_taillee.jpg
clear-quartz:
- path: clear-quartz/1.jpg
  commons_file_name: Quartz-qtz-12a.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Quartz-qtz-12a.jpg
- path: clear-quartz/2.jpg
  commons_file_name: Quartz, Tibet.jpg
  author: JJ Harrison (https://www.jjharrison.com.au/)
  licence: CC BY-SA 2.5
  licence_url: https://creativecommons.org/licenses/by-sa/2.5/
  source_url: https://commons.wikimedia.org/wiki/File:Quartz,_Tibet.jpg
- path: clear-quartz/3.jpg
  commons_file_name: Quartz Brésil.jpg
  author: Didier Descouens
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Quartz_Br%C3%A9sil.jpg
clinochlore:
- path: clinochlore/1.jpg
  commons_file_name: Clinochlore-225077.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Clinochlore-225077.jpg
clinohumite:
- path: clinohumite/1.jpg
  commons_file_name: Clinohumite.jpg
  author: Zotter at English Wikipedia
  licence: Public domain
  licence_url: ''
  source_url: https://commons.wikimedia.org/wiki/File:Clinohumite.jpg
- path: clinohumite/2.jpg
  commons_file_name: Clinohumite-d06-48b.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Clinohumite-d06-48b.jpg
cobaltite:
- path: cobaltite/1.jpg
  commons_file_name: Koboltglans.jpg
  author: User Tor Svensson
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Koboltglans.jpg
- path: cobaltite/2.jpg
  commons_file_name: Cobaltite-169961.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Cobaltite-169961.jpg
conch-pearl:
- path: conch-pearl/1.jpg
  commons_file_name: '- conch pearl.png'
  author: GlobalGemology
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:-_conch_pearl.png
conichalcite:
- path: conichalcite/1.jpg
  commons_file_name: Conichalcite-157162.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Conichalcite-157162.jpg
copper:
- path: copper/1.jpg
  commons_file_name: Copper crystals (Mesoproterozoic, 1.05-1.06 Ga; Central Mine, Keweenaw County, Upper Peninsula of Michigan, USA) 1 (17301460012).jpg
  author: James St. John
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://commons.wikimedia.org/wiki/File:Copper_crystals_(Mesoproterozoic,_1.05-1.06_Ga;_Central_Mine,_Keweenaw_County,_Upper_Peninsula_of_Michigan,_USA)_1_(17301460012).jpg
- path: copper/2.jpg
  commons_file_name: Copper-21991.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Copper-21991.jpg
- path: copper/3.jpg
  commons_file_name: Native Copper from the Keweenaw Peninsula Michigan.jpg
  author: John Mortimore
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Native_Copper_from_the_Keweenaw_Peninsula_Michigan.jpg
coral:
- path: coral/1.jpg
  commons_file_name: Corallium rubrum (precious red coral) (reef in the Mediterranean Sea, offshore Italy) 12.jpg
  author: James St. John
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://commons.wikimedia.org/wiki/File:Corallium_rubrum_(precious_red_coral)_(reef_in_the_Mediterranean_Sea,_offshore_Italy)_12.jpg
corundum:
- path: corundum/2.jpg
  commons_file_name: Several corundum crystals.jpg
  author: Ra'ike (see also Ra'ike on de.wikipedia
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Several_corundum_crystals.jpg
covellite:
- path: covellite/1.jpg
  commons_file_name: Covellite-USA.jpg
  author: Didier Descouens
  licence: CC BY 3.0
  licence_url: https://creativecommons.org/licenses/by/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Covellite-USA.jpg
- path: covellite/2.jpg
  commons_file_name: Covellite (latest Cretaceous to earliest Tertiary, 62-66 Ma; Butte Mining District, Montana, USA) (18229826894).jpg
  author: James St. John
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://commons.wikimedia.org/wiki/File:Covellite_(latest_Cretaceous_to_earliest_Tertiary,_62-66_Ma;_Butte_Mining_District,_Montana,_USA)_(18229826894).jpg
creedite:
- path: creedite/1.jpg
  commons_file_name: Creedite 3 photo fond.jpg
  author: Didier Desouens
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Creedite_3_photo_fond.jpg
crocoite:
- path: crocoite/1.jpg
  commons_file_name: Crocoite from the Dundas extended mine, Dundas, Tasmania, Australia.jpg
  author: JJ Harrison (https://www.jjharrison.com.au/)
  licence: CC BY-SA 2.5
  licence_url: https://creativecommons.org/licenses/by-sa/2.5/
  source_url: https://commons.wikimedia.org/wiki/File:Crocoite_from_the_Dundas_extended_mine,_Dundas,_Tasmania,_Australia.jpg
- path: crocoite/2.jpg
  commons_file_name: Crocoïte Dundas2p.jpg
  author: Didier Descouens
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Croco%C3%AFte_Dundas2p.jpg
cryolite:
- path: cryolite/1.jpg
  commons_file_name: 816- Ivigtut - cryolite.jpg
  author: Didier Descouens
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:816-_Ivigtut_-_cryolite.jpg
cubic-zirconia:
- path: cubic-zirconia/1.jpg
  commons_file_name: Cubic zirconia (synthetic zirconium dioxide) 1.jpg
  author: James St. John
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://commons.wikimedia.org/wiki/File:Cubic_zirconia_(synthetic_zirconium_dioxide)_1.jpg
cuprite:
- path: cuprite/2.jpg
  commons_file_name: Cuprite 7100.4787.jpg
  author: Géry PARENT
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Cuprite_7100.4787.jpg
- path: cuprite/3.jpg
  commons_file_name: Cuprite Crystals.jpg
  author: Masha Milshina
  licence: CC BY 4.0
  licence_url: https://creativecommons.org/licenses/by/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Cuprite_Crystals.jpg
cuprosklodowskite:
- path: cuprosklodowskite/1.jpg
  commons_file_name: Cuprosklodowskite.jpg
  author: Didier Descouens
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Cuprosklodowskite.jpg
cyanotrichite:
- path: cyanotrichite/1.jpg
  commons_file_name: Cyanotrichite-Malachite-199581.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Cyanotrichite-Malachite-199581.jpg
dalmatian-jasper:
- path: dalmatian-jasper/1.jpg
  commons_file_name: ''
  author: SC-Creations
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://www.flickr.com/photos/149039099@N04/33892358493
danburite:
- path: danburite/1.jpg
  commons_file_name: DanburiteMexique.jpg
  author: Didier Descouens
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:DanburiteMexique.jpg
datolite:
- path: datolite/1.jpg
  commons_file_name: Datolite-1116-02f.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Datolite-1116-02f.jpg
demantoid:
- path: demantoid/1.jpg
  commons_file_name: Byssolite "ponytail" in the Ural demantoid.jpg
  author: Dr Anatoly
  licence: CC BY 4.0
  licence_url: https://creativecommons.org/licenses/by/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Byssolite_%22ponytail%22_in_the_Ural_demantoid.jpg
descloizite:
- path: descloizite/1.jpg
  commons_file_name: Descloizit - Mineralogisches Museum Bonn (7288).jpg
  author: Raimond Spekking
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Descloizit_-_Mineralogisches_Museum_Bonn_(7288).jpg
desert-rose:
- path: desert-rose/1.jpg
  commons_file_name: Roses des Sables Tunisie.jpg
  author: Didier Descouens
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Roses_des_Sables_Tunisie.jpg
diamond:
- path: diamond/1.jpg
  commons_file_name: Diamond-39519.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Diamond-39519.jpg
- path: diamond/2.jpg
  commons_file_name: Round Brilliant Cut Diamond.jpg
  author: Petragems
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Round_Brilliant_Cut_Diamond.jpg
diaspore:
- path: diaspore/1.jpg
  commons_file_name: Diaspore-md58a.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Diaspore-md58a.jpg
diopside:
- path: diopside/1.jpg
  commons_file_name: Diopside Aoste.jpg
  author: Didier Descouens
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Diopside_Aoste.jpg
- path: diopside/2.jpg
  commons_file_name: Topazolite (andradite), calcite and diopside (GeoDIL number - 358).jpg
  author: Darla Sondrol
  licence: CC0
  licence_url: https://creativecommons.org/publicdomain/zero/1.0/
  source_url: https://commons.wikimedia.org/wiki/File:Topazolite_(andradite),_calcite_and_diopside_(GeoDIL_number_-_358).jpg
dioptase:
- path: dioptase/1.jpg
  commons_file_name: Dioptasecongo2.jpg
  author: Didier Descouens
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Dioptasecongo2.jpg
- path: dioptase/2.jpg
  commons_file_name: Dioptase, quartz 1100.2612.jpg
  author: Géry PARENT
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Dioptase,_quartz_1100.2612.jpg
dolomite:
- path: dolomite/1.jpg
  commons_file_name: Dolomite-Magnésite- Navarre.jpg
  author: Didier Descouens
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Dolomite-Magn%C3%A9site-_Navarre.jpg
- path: dolomite/2.jpg
  commons_file_name: Dolomite Luzenac.jpg
  author: Didier Descouens
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Dolomite_Luzenac.jpg
- path: dolomite/3.jpg
  commons_file_name: Dolomite-36949.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Dolomite-36949.jpg
dravite:
- path: dravite/1.jpg
  commons_file_name: Dravite cristal.jpg
  author: Vassil
  licence: Public domain
  licence_url: ''
  source_url: https://commons.wikimedia.org/wiki/File:Dravite_cristal.jpg
dumortierite:
- path: dumortierite/1.jpg
  commons_file_name: Mineral-1.jpg
  author: Richi 63
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Mineral-1.jpg
dyed-howlite:
- path: dyed-howlite/1.jpg
  commons_file_name: Howlite - turkenite.jpg
  author: Didier Descouens
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Howlite_-_turkenite.jpg
eclogite:
- path: eclogite/1.jpg
  commons_file_name: Eclogite (Late Silurian to Early Devonian, ~400-423 Ma; Almenningen, Vestland, Norway) 12.jpg
  author: James St. John
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://commons.wikimedia.org/wiki/File:Eclogite_(Late_Silurian_to_Early_Devonian,_~400-423_Ma;_Almenningen,_Vestland,_Norway)_12.jpg
emerald:
- path: emerald/1.jpg
  commons_file_name: Béryl var. émeraude sur gangue (Muzo Mine Boyaca - Colombie) 2.jpg
  author: Géry PARENT
  licence: CC0
  licence_url: https://creativecommons.org/publicdomain/zero/1.0/
  source_url: https://commons.wikimedia.org/wiki/File:B%C3%A9ryl_var._%C3%A9meraude_sur_gangue_(Muzo_Mine_Boyaca_-_Colombie)_2.jpg
- path: emerald/2.jpg
  commons_file_name: Beryl-Quartz-Emerald-Zambia-33mm 0891.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Beryl-Quartz-Emerald-Zambia-33mm_0891.jpg
- path: emerald/3.jpg
  commons_file_name: 5 Emeralds from Colombia.JPG
  author: Mauro Cateb
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:5_Emeralds_from_Colombia.JPG
enstatite:
- path: enstatite/1.jpg
  commons_file_name: Enstatite-USGS-BYU492.jpg
  author: Andrew Silver
  licence: Public domain
  licence_url: ''
  source_url: https://commons.wikimedia.org/wiki/File:Enstatite-USGS-BYU492.jpg
eosphorite:
- path: eosphorite/1.jpg
  commons_file_name: Éosphorite, quartz.jpeg
  author: Parent Géry
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:%C3%89osphorite,_quartz.jpeg
epidote:
- path: epidote/1.jpg
  commons_file_name: Epidote - Canta, Lima, Peru.jpg
  author: Ivar Leidus
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Epidote_-_Canta,_Lima,_Peru.jpg
- path: epidote/2.jpg
  commons_file_name: Эпидот(пушкинит).jpg
  author: Gleb Korovko
  licence: CC BY 4.0
  licence_url: https://creativecommons.org/licenses/by/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:%D0%AD%D0%BF%D0%B8%D0%B4%D0%BE%D1%82(%D0%BF%D1%83%D1%88%D0%BA%D0%B8%D0%BD%D0%B8%D1%82).jpg
- path: epidote/3.jpg
  commons_file_name: Epidote Madagascar.jpg
  author: Didier Descouens
  licence: CC BY 4.0
  licence_url: https://creativecommons.org/licenses/by/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Epidote_Madagascar.jpg
erythrite:
- path: erythrite/1.jpg
  commons_file_name: Erythritemaroc1.jpg
  author: Didier Descouens
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Erythritemaroc1.jpg
ettringite:
- path: ettringite/1.jpg
  commons_file_name: Charlesite-Ettringite-jmix07-166a.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Charlesite-Ettringite-jmix07-166a.jpg
euclase:
- path: euclase/1.jpg
  commons_file_name: Euclase 1.jpg
  author: Eurico Zimbres e Tom Epaminondas
  licence: CC BY-SA 2.5
  licence_url: https://creativecommons.org/licenses/by-sa/2.5/
  source_url: https://commons.wikimedia.org/wiki/File:Euclase_1.jpg
eudialyte:
- path: eudialyte/1.jpg
  commons_file_name: Eudialyte.jpg
  author: Baryonyx at English Wikipedia
  licence: Public domain
  licence_url: ''
  source_url: https://commons.wikimedia.org/wiki/File:Eudialyte.jpg
- path: eudialyte/2.jpg
  commons_file_name: Gittinsite-380184.jpg
  author: John Sobolewski (JSS)
  licence: CC BY 3.0
  licence_url: https://creativecommons.org/licenses/by/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Gittinsite-380184.jpg
fire-agate:
- path: fire-agate/1.jpg
  commons_file_name: ''
  author: Different Seasons Jewelry
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://www.flickr.com/photos/58902192@N00/6978695952
fire-opal:
- path: fire-opal/1.jpg
  commons_file_name: Feueropal mineralogisches museum bonn.jpg
  author: Elke Wetzig ( Elya )
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Feueropal_mineralogisches_museum_bonn.jpg
- path: fire-opal/2.jpg
  commons_file_name: Fire opal in matrix (Juniper Ridge, Lake County, Oregon, USA) 12.jpg
  author: James St. John
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://commons.wikimedia.org/wiki/File:Fire_opal_in_matrix_(Juniper_Ridge,_Lake_County,_Oregon,_USA)_12.jpg
flint:
- path: flint/1.jpg
  commons_file_name: Flintstone.jpg
  author: Andreas Trepte
  licence: CC BY-SA 2.5
  licence_url: https://creativecommons.org/licenses/by-sa/2.5/
  source_url: https://commons.wikimedia.org/wiki/File:Flintstone.jpg
fluorite:
- path: fluorite/1.jpg
  commons_file_name: Fluorite-158842.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Fluorite-158842.jpg
- path: fluorite/2.jpg
  commons_file_name: Fluorine MHNT.MIN.2010.16.1.jpg
  author: Didier Descouens
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Fluorine_MHNT.MIN.2010.16.1.jpg
- path: fluorite/3.jpg
  commons_file_name: 3192M-fluorite1.jpg
  author: CarlesMillan
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:3192M-fluorite1.jpg
franklinite:
- path: franklinite/1.jpg
  commons_file_name: Franklinit mit Zinkit - Franklin, New Jersey, USA.jpg
  author: 'Ra''ike (see also: de:Benutzer:Ra''ike)'
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Franklinit_mit_Zinkit_-_Franklin,_New_Jersey,_USA.jpg
- path: franklinite/2.jpg
  commons_file_name: Zincite, Franklinite, Calcite. Franklin, New Jersey, USA-8954.jpg
  author: Raimond Spekking
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Zincite,_Franklinite,_Calcite._Franklin,_New_Jersey,_USA-8954.jpg
freshwater-pearl:
- path: freshwater-pearl/1.jpg
  commons_file_name: Biwa pearls.jpg
  author: Mauro Cateb
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Biwa_pearls.jpg
fuchsite:
- path: fuchsite/1.jpg
  commons_file_name: Verdite (microcrystalline fuchsite metamorphite) South Africa.jpg
  author: James St. John
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://commons.wikimedia.org/wiki/File:Verdite_(microcrystalline_fuchsite_metamorphite)_South_Africa.jpg
fulgurite:
- path: fulgurite/1.jpg
  commons_file_name: Fulgurite (Sahara Dune Field, Morocco) 8.jpg
  author: James St. John
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://commons.wikimedia.org/wiki/File:Fulgurite_(Sahara_Dune_Field,_Morocco)_8.jpg
- path: fulgurite/2.jpg
  commons_file_name: ''
  author: Smithsonian NMNH Mineral Sciences
  licence: CC0
  licence_url: https://creativecommons.org/publicdomain/zero/1.0/
  source_url: http://n2t.net/ark:/65665/3ec54f02b-2280-472c-9129-f5e5125e7a32
galena:
- path: galena/1.jpg
  commons_file_name: Galena - Huallanca, Bologesi, Ancash, Peru.jpg
  author: Ivar Leidus
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Galena_-_Huallanca,_Bologesi,_Ancash,_Peru.jpg
- path: galena/2.jpg
  commons_file_name: Bleiglanz hilfe-gottes badgrund hg.jpg
  author: Hannes Grobe
  licence: CC BY 3.0
  licence_url: https://creativecommons.org/licenses/by/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Bleiglanz_hilfe-gottes_badgrund_hg.jpg
garnet:
- path: garnet/1.jpg
  commons_file_name: Almandine garnet 1.jpg
  author: James St. John
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://commons.wikimedia.org/wiki/File:Almandine_garnet_1.jpg
- path: garnet/2.jpg
  commons_file_name: Garnet Andradite20.jpg
  author: Moha112100
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Garnet_Andradite20.jpg
- path: garnet/3.jpg
  commons_file_name: Oval faceted red garnet 1.jpg
  author: W.carter
  licence: CC BY 4.0
  licence_url: https://creativecommons.org/licenses/by/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Oval_faceted_red_garnet_1.jpg
garnierite:
- path: garnierite/1.jpg
  commons_file_name: Garnierite (GeoDIL number - 2526).jpg
  author: Nessa Eull
  licence: CC0
  licence_url: https://creativecommons.org/publicdomain/zero/1.0/
  source_url: https://commons.wikimedia.org/wiki/File:Garnierite_(GeoDIL_number_-_2526).jpg
gaspeite:
- path: gaspeite/1.jpg
  commons_file_name: Gillardite-Gaspeite-160515.jpg
  author: Leon Hupperichs
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Gillardite-Gaspeite-160515.jpg
glaucophane:
- path: glaucophane/1.jpg
  commons_file_name: Glaucophane bleu de Groix.jpg
  author: Didier Descouens
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Glaucophane_bleu_de_Groix.jpg
goethite:
- path: goethite/1.jpg
  commons_file_name: Goethite-169735.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Goethite-169735.jpg
- path: goethite/2.jpg
  commons_file_name: Goethite Restormel MNHN Minéralogie.jpg
  author: Marie-Lan Taÿ Pamart
  licence: CC BY 4.0
  licence_url: https://creativecommons.org/licenses/by/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Goethite_Restormel_MNHN_Min%C3%A9ralogie.jpg
gold:
- path: gold/1.jpg
  commons_file_name: Gold-67984.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Gold-67984.jpg
- path: gold/2.jpg
  commons_file_name: Or Venezuela.jpg
  author: Didier Descouens
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Or_Venezuela.jpg
goldstone:
- path: goldstone/1.jpg
  commons_file_name: Goldstone 16.jpg
  author: James St. John
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://commons.wikimedia.org/wiki/File:Goldstone_16.jpg
goshenite:
- path: goshenite/1.jpg
  commons_file_name: Goshenite. Xuebaoding Mt., Mianyang City, Sichuan province, China-9046.jpg
  author: Raimond Spekking
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Goshenite._Xuebaoding_Mt.,_Mianyang_City,_Sichuan_province,_China-9046.jpg
graphite:
- path: graphite/1.jpg
  commons_file_name: Min graphite.jpg
  author: Daniel Schwen
  licence: CC BY-SA 2.5
  licence_url: https://creativecommons.org/licenses/by-sa/2.5/
  source_url: https://commons.wikimedia.org/wiki/File:Min_graphite.jpg
- path: graphite/2.jpg
  commons_file_name: Graphite-233436.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Graphite-233436.jpg
- path: graphite/3.jpg
  commons_file_name: Graphite-182564.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Graphite-182564.jpg
green-aventurine:
- path: aventurine/1.jpg
  commons_file_name: Quarz - Aventurin.jpg
  author: 'Ra''ike (see also: de:Benutzer:Ra''ike)'
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Quarz_-_Aventurin.jpg
- path: aventurine/2.jpg
  commons_file_name: AventurinGeschliffen.jpg
  author: Simon Eugster
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:AventurinGeschliffen.jpg
- path: aventurine/3.jpg
  commons_file_name: ''
  author: Mauro Cateb
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://www.flickr.com/photos/69102917@N06/6390241853
green-tourmaline:
- path: green-tourmaline/1.jpg
  commons_file_name: Elbaite with albite - São José da Safira, Minas Gerais, Brazil.jpg
  author: Ivar Leidus
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Elbaite_with_albite_-_S%C3%A3o_Jos%C3%A9_da_Safira,_Minas_Gerais,_Brazil.jpg
- path: green-tourmaline/2.jpg
  commons_file_name: Brazilian green tourmaline.jpg
  author: Mauro Cateb
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Brazilian_green_tourmaline.jpg
grossular:
- path: grossular/1.jpg
  commons_file_name: Grossular-57594.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Grossular-57594.jpg
- path: grossular/2.jpg
  commons_file_name: Garnet-Group-Grossular-20680.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Garnet-Group-Grossular-20680.jpg
gypsum:
- path: gypsum/1.jpg
  commons_file_name: ''
  author: The Estonian Museum of Natural History
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://www.europeana.eu/item/11624/TESTXGITXTAMGXGITXESTONIAXG42X71
- path: gypsum/2.jpg
  commons_file_name: Gypse Caresse.jpg
  author: Didier Descouens
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Gypse_Caresse.jpg
gyrolite:
- path: gyrolite/1.jpg
  commons_file_name: Gyrolite - Malad quarry, Mumbai, Maharashtra, India.jpg
  author: Ivar Leidus
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Gyrolite_-_Malad_quarry,_Mumbai,_Maharashtra,_India.jpg
hag-stone:
- path: hag-stone/1.jpg
  commons_file_name: ''
  author: Adventures of Pam & Frank
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://www.flickr.com/photos/23385585@N02/3423781113
halite:
- path: halite/1.jpg
  commons_file_name: Selpologne.jpg
  author: Didier Descouens
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Selpologne.jpg
- path: halite/2.jpg
  commons_file_name: Halit (NaCl) - Kopalnia soli Wieliczka, Polska.jpg
  author: Lech Darski
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Halit_(NaCl)_-_Kopalnia_soli_Wieliczka,_Polska.jpg
- path: halite/3.jpg
  commons_file_name: Mongol rock salt.jpg
  author: あおもりくま（aomorikuma）
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Mongol_rock_salt.jpg
hauyne:
- path: hauyne/1.jpg
  commons_file_name: Hauyne-169903.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Hauyne-169903.jpg
hematite:
- path: hematite/1.jpg
  commons_file_name: Hematite pebbles.jpg
  author: Mauro Cateb
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Hematite_pebbles.jpg
- path: hematite/2.jpg
  commons_file_name: WLA hmns Hematite.jpg
  author: Wikipedia Loves Art participant "Assignment_Houston_One"
  licence: CC BY-SA 2.5
  licence_url: https://creativecommons.org/licenses/by-sa/2.5/
  source_url: https://commons.wikimedia.org/wiki/File:WLA_hmns_Hematite.jpg
hemimorphite:
- path: hemimorphite/1.jpg
  commons_file_name: Hemimorphite - Mapimi, Durango, Mexico.jpg
  author: Ivar Leidus
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Hemimorphite_-_Mapimi,_Durango,_Mexico.jpg
hessonite:
- path: hessonite/1.jpg
  commons_file_name: Grossular-Diopside-258967.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Grossular-Diopside-258967.jpg
heulandite:
- path: heulandite/1.jpg
  commons_file_name: HeulanditeItalie.jpg
  author: Didier Descouens
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:HeulanditeItalie.jpg
hiddenite:
- path: hiddenite/1.jpg
  commons_file_name: Hiddenite, cleavelandite, quartz 1.jpeg
  author: Parent Géry
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Hiddenite,_cleavelandite,_quartz_1.jpeg
hornblende:
- path: hornblende/1.jpg
  commons_file_name: Apatite-(CaOH)-Hornblende-38354.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Apatite-(CaOH)-Hornblende-38354.jpg
- path: hornblende/2.jpg
  commons_file_name: Hornblende amphibole (31733452843).jpg
  author: James St. John
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://commons.wikimedia.org/wiki/File:Hornblende_amphibole_(31733452843).jpg
howlite:
- path: howlite/1.jpg
  commons_file_name: ''
  author: James St. John
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://www.flickr.com/photos/47445767@N05/32688650166
- path: howlite/2.jpg
  commons_file_name: Howlite-Crystal-Ball-02.png
  author: Reitawood
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Howlite-Crystal-Ball-02.png
hubnerite:
- path: hubnerite/1.jpg
  commons_file_name: Hübnerite - Pasto Bueno, Ancash, Peru.jpg
  author: Ivar Leidus
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:H%C3%BCbnerite_-_Pasto_Bueno,_Ancash,_Peru.jpg
hyalite:
- path: hyalite/1.jpg
  commons_file_name: Hyalite opal Valec.jpg
  author: Xth-Floor
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Hyalite_opal_Valec.jpg
iceland-spar:
- path: iceland-spar/1.jpg
  commons_file_name: 3310.calcite (Iceland Spar) birefringence.jpg
  author: Furrfu
  licence: Public domain
  licence_url: ''
  source_url: https://commons.wikimedia.org/wiki/File:3310.calcite_(Iceland_Spar)_birefringence.jpg
ilmenite:
- path: ilmenite/1.jpg
  commons_file_name: Ilmenite-173863.jpg
  author: Modris Baum
  licence: Public domain
  licence_url: ''
  source_url: https://commons.wikimedia.org/wiki/File:Ilmenite-173863.jpg
- path: ilmenite/2.jpg
  commons_file_name: Ilmenite-65675.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Ilmenite-65675.jpg
ilvaite:
- path: ilvaite/1.jpg
  commons_file_name: Ilvaite-Quartz-233498.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Ilvaite-Quartz-233498.jpg
imperial-topaz:
- path: imperial-topaz/1.jpg
  commons_file_name: Topaze impériale (Mine de Vermelhão, Saramenha, Ouro Preto, Minas Gerais - Brésil).jpg
  author: Parent Géry
  licence: Public domain
  licence_url: ''
  source_url: https://commons.wikimedia.org/wiki/File:Topaze_imp%C3%A9riale_(Mine_de_Vermelh%C3%A3o,_Saramenha,_Ouro_Preto,_Minas_Gerais_-_Br%C3%A9sil).jpg
indicolite:
- path: indicolite/1.jpg
  commons_file_name: Tourmaline, feldspar.jpg
  author: Géry PARENT
  licence: CC0
  licence_url: https://creativecommons.org/publicdomain/zero/1.0/
  source_url: https://commons.wikimedia.org/wiki/File:Tourmaline,_feldspar.jpg
- path: indicolite/2.jpg
  commons_file_name: Elbaite-k-149b.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Elbaite-k-149b.jpg
iolite:
- path: iolite/1.jpg
  commons_file_name: Iolite, blue direction (5109699524).jpg
  author: David Abercrombie
  licence: CC BY-SA 2.0
  licence_url: https://creativecommons.org/licenses/by-sa/2.0/
  source_url: https://commons.wikimedia.org/wiki/File:Iolite,_blue_direction_(5109699524).jpg
- path: iolite/2.jpg
  commons_file_name: Cordierite pléochroïsme.jpg
  author: Didier Descouens
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Cordierite_pl%C3%A9ochro%C3%AFsme.jpg
jade:
- path: jade/1.jpg
  commons_file_name: Jadewyomingnephrite.jpg
  author: Astynax
  licence: Public domain
  licence_url: ''
  source_url: https://commons.wikimedia.org/wiki/File:Jadewyomingnephrite.jpg
- path: jade/2.jpg
  commons_file_name: Hydrogrossular garnetite (Transvaal jade) (Transvaal, South Africa) 1.jpg
  author: James St. John
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://commons.wikimedia.org/wiki/File:Hydrogrossular_garnetite_(Transvaal_jade)_(Transvaal,_South_Africa)_1.jpg
jadeite:
- path: jadeite/1.jpg
  commons_file_name: Jadeite Sodium aluminum silicate Burma 3025.jpg
  author: Dave Dyet(http://www.shutterstone.com, http://www.dyet.com)
  licence: Public domain
  licence_url: ''
  source_url: https://commons.wikimedia.org/wiki/File:Jadeite_Sodium_aluminum_silicate_Burma_3025.jpg
- path: jadeite/2.jpg
  commons_file_name: Jadeite (GeoDIL number - 1607).jpg
  author: Shannon Heinle
  licence: CC0
  licence_url: https://creativecommons.org/publicdomain/zero/1.0/
  source_url: https://commons.wikimedia.org/wiki/File:Jadeite_(GeoDIL_number_-_1607).jpg
jarosite:
- path: jarosite/1.jpg
  commons_file_name: Jarosite-114913.jpg
  author: Christian Rewitzer
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Jarosite-114913.jpg
jasper:
- path: jasper/2.jpg
  commons_file_name: Jasper (GeoDIL number - 404).jpg
  author: Shannon Heinle
  licence: CC0
  licence_url: https://creativecommons.org/publicdomain/zero/1.0/
  source_url: https://commons.wikimedia.org/wiki/File:Jasper_(GeoDIL_number_-_404).jpg
- path: jasper/3.jpg
  commons_file_name: Jasper outcrop in the Bucegi Mountains.jpg
  author: Tommy from Arad
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://commons.wikimedia.org/wiki/File:Jasper_outcrop_in_the_Bucegi_Mountains.jpg
jet:
- path: jet/1.jpg
  commons_file_name: Gagat-Holzmaden.JPG
  author: Thmsfrst
  licence: Public domain
  licence_url: ''
  source_url: https://commons.wikimedia.org/wiki/File:Gagat-Holzmaden.JPG
- path: jet/2.jpg
  commons_file_name: Sample of jet 2013.JPG
  author: Geni
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Sample_of_jet_2013.JPG
kammererite:
- path: kammererite/1.jpg
  commons_file_name: Kammererite 7100.5453.jpg
  author: Géry PARENT
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Kammererite_7100.5453.jpg
kaolinite:
- path: kaolinite/1.jpg
  commons_file_name: Kaolinite from Twiggs County in Georgia in USA.jpg
  author: James St. John https://www.flickr.com/people/jsjgeology?rb=1
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://commons.wikimedia.org/wiki/File:Kaolinite_from_Twiggs_County_in_Georgia_in_USA.jpg
kinoite:
- path: kinoite/1.jpg
  commons_file_name: Apophyllite-Kinoite (0) Fond.jpg
  author: Didier Descouens
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Apophyllite-Kinoite_(0)_Fond.jpg
kornerupine:
- path: kornerupine/1.jpg
  commons_file_name: Kornerupine-162065.jpg
  author: John Sobolewski (JSS)
  licence: CC BY 3.0
  licence_url: https://creativecommons.org/licenses/by/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Kornerupine-162065.jpg
kunzite:
- path: kunzite/1.jpg
  commons_file_name: Kunzite Nouristan.jpg
  author: Didier Descouens
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Kunzite_Nouristan.jpg
- path: kunzite/2.jpg
  commons_file_name: Kunzite, Minas Gerais, Brazil-8801.jpg
  author: Raimond Spekking
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Kunzite,_Minas_Gerais,_Brazil-8801.jpg
kutnohorite:
- path: kutnohorite/1.jpg
  commons_file_name: Kutnohorite-122397.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Kutnohorite-122397.jpg
kyanite:
- path: kyanite/1.jpg
  commons_file_name: Kyanit-1607.jpg
  author: Raimond Spekking
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Kyanit-1607.jpg
- path: kyanite/2.jpg
  commons_file_name: Kyanite crystals.jpg
  author: User:Aelwyn
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Kyanite_crystals.jpg
- path: kyanite/3.jpg
  commons_file_name: Kyanite 5.jpg
  author: James St. John
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://commons.wikimedia.org/wiki/File:Kyanite_5.jpg
labradorite:
- path: labradorite/1.jpg
  commons_file_name: Labradorite polie 3(Madagascar).jpg
  author: Parent Géry
  licence: Public domain
  licence_url: ''
  source_url: https://commons.wikimedia.org/wiki/File:Labradorite_polie_3(Madagascar).jpg
- path: labradorite/2.jpg
  commons_file_name: 1.labradoryt.jpg
  author: Adam Ognisty
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:1.labradoryt.jpg
- path: labradorite/3.jpg
  commons_file_name: Labradorite detail.jpg
  author: Gregory Phillips
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Labradorite_detail.jpg
lapis-lazuli:
- path: lapis-lazuli/1.jpg
  commons_file_name: Lapis-lazuli hg.jpg
  author: Hannes Grobe
  licence: CC BY-SA 2.5
  licence_url: https://creativecommons.org/licenses/by-sa/2.5/
  source_url: https://commons.wikimedia.org/wiki/File:Lapis-lazuli_hg.jpg
- path: lapis-lazuli/2.jpg
  commons_file_name: ''
  author: James St. John
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://www.flickr.com/photos/47445767@N05/47595980361
- path: lapis-lazuli/3.jpg
  commons_file_name: Tumble-polished lapis lazuli 1.jpg
  author: W.carter
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Tumble-polished_lapis_lazuli_1.jpg
larimar:
- path: larimar/1.jpg
  commons_file_name: Larimar.jpg
  author: Vassil
  licence: Public domain
  licence_url: ''
  source_url: https://commons.wikimedia.org/wiki/File:Larimar.jpg
- path: larimar/2.jpg
  commons_file_name: Larimar 2(République Dominicaine).jpg
  author: Parent Géry
  licence: Public domain
  licence_url: ''
  source_url: https://commons.wikimedia.org/wiki/File:Larimar_2(R%C3%A9publique_Dominicaine).jpg
laumontite:
- path: laumontite/1.jpg
  commons_file_name: Laumontite-ck31ba.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Laumontite-ck31ba.jpg
lava-stone:
- path: lava-stone/1.jpg
  commons_file_name: Scoria (GeoDIL number - 138).jpg
  author: Mike Davis
  licence: CC0
  licence_url: https://creativecommons.org/publicdomain/zero/1.0/
  source_url: https://commons.wikimedia.org/wiki/File:Scoria_(GeoDIL_number_-_138).jpg
lawsonite:
- path: lawsonite/1.jpg
  commons_file_name: Lawsonite-169898.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Lawsonite-169898.jpg
lazulite:
- path: lazulite/1.jpg
  commons_file_name: Lazulite-tmix07-166a.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Lazulite-tmix07-166a.jpg
lazurite:
- path: lazurite/1.jpg
  commons_file_name: Lazurite.jpg
  author: Didier Descouens
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Lazurite.jpg
legrandite:
- path: legrandite/1.jpg
  commons_file_name: LegranditeMexique.jpg
  author: Didier Descouens
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:LegranditeMexique.jpg
lepidolite:
- path: lepidolite/1.jpg
  commons_file_name: Estonian Museum of Natural History Specimen No 202393 photo (g27 g27-756 1 jpg).jpg
  author: Mai Seppel
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Estonian_Museum_of_Natural_History_Specimen_No_202393_photo_(g27_g27-756_1_jpg).jpg
- path: lepidolite/2.jpg
  commons_file_name: Lepidolite from Brazil.jpg
  author: Ra'ike
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Lepidolite_from_Brazil.jpg
- path: lepidolite/3.jpg
  commons_file_name: Boromuscovite-Lepidolite-ch38a.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Boromuscovite-Lepidolite-ch38a.jpg
leucite:
- path: leucite/1.jpg
  commons_file_name: PseudoleucitaEZ.jpg
  author: Eurico Zimbres (FGEL/UERJ)
  licence: CC BY-SA 2.5
  licence_url: https://creativecommons.org/licenses/by-sa/2.5/
  source_url: https://commons.wikimedia.org/wiki/File:PseudoleucitaEZ.jpg
libethenite:
- path: libethenite/1.jpg
  commons_file_name: Libethenite-tuc1033a.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Libethenite-tuc1033a.jpg
liddicoatite:
- path: liddicoatite/1.jpg
  commons_file_name: Fluorliddicoatite7444-6.jpg
  author: Henk Smeets – tomeikminerals.com
  licence: CC BY 4.0
  licence_url: https://creativecommons.org/licenses/by/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Fluorliddicoatite7444-6.jpg
limonite:
- path: limonite/1.jpg
  commons_file_name: Limonite pseudomorph after pyrite 01.jpg
  author: Kritzolina
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Limonite_pseudomorph_after_pyrite_01.jpg
- path: limonite/2.jpg
  commons_file_name: Bog iron (GeoDIL number - 1324).jpg
  author: Darla Sondrol
  licence: CC0
  licence_url: https://creativecommons.org/publicdomain/zero/1.0/
  source_url: https://commons.wikimedia.org/wiki/File:Bog_iron_(GeoDIL_number_-_1324).jpg
linarite:
- path: linarite/1.jpg
  commons_file_name: Linarite-269083.jpg
  author: Christian Rewitzer
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Linarite-269083.jpg
ludlamite:
- path: ludlamite/1.jpg
  commons_file_name: Ludlamite-245656.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Ludlamite-245656.jpg
magnesite:
- path: magnesite/1.jpg
  commons_file_name: Magnesite.jpg
  author: Didier Descouens
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Magnesite.jpg
magnetite:
- path: magnetite/1.jpg
  commons_file_name: Magnetite-118736.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Magnetite-118736.jpg
- path: magnetite/2.jpg
  commons_file_name: Magnetite.jpg
  author: Archaeodontosaurus
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Magnetite.jpg
- path: magnetite/3.jpg
  commons_file_name: ''
  author: Smithsonian NMNH Mineral Sciences
  licence: CC0
  licence_url: https://creativecommons.org/publicdomain/zero/1.0/
  source_url: http://n2t.net/ark:/65665/38a97a4d5-cffb-4da6-8735-0522b74fd747
mahogany-obsidian:
- path: mahogany-obsidian/1.jpg
  commons_file_name: ''
  author: James St. John
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://www.flickr.com/photos/47445767@N05/51525352809
malachite:
- path: malachite/1.jpg
  commons_file_name: Malachit, Kupferspat.jpg
  author: Burkhard Mücke
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Malachit,_Kupferspat.jpg
- path: malachite/2.jpg
  commons_file_name: Malachit getupft.jpg
  author: Simon Eugster
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Malachit_getupft.jpg
manganite:
- path: manganite/1.jpg
  commons_file_name: Manganit - Ilfeld, Harz2.jpg
  author: 'Ra''ike (see also: de:Benutzer:Ra''ike)'
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Manganit_-_Ilfeld,_Harz2.jpg
marble:
- path: marble/1.jpg
  commons_file_name: Mramor-skoupy.jpg
  author: Richi 63
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Mramor-skoupy.jpg
marcasite:
- path: marcasite/1.jpg
  commons_file_name: MarcassiteII.jpg
  author: Didier Descouens
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:MarcassiteII.jpg
- path: marcasite/2.jpg
  commons_file_name: Marcasite-181294.jpg
  author: Kelly Nash
  licence: CC BY 3.0
  licence_url: https://creativecommons.org/licenses/by/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Marcasite-181294.jpg
margarite:
- path: margarite/1.jpg
  commons_file_name: Margarite-202074.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Margarite-202074.jpg
melanite:
- path: melanite/1.jpg
  commons_file_name: Andradite-Mali.jpg
  author: Didier Descouens
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Andradite-Mali.jpg
menilite:
- path: menilite/1.jpg
  commons_file_name: Menilite.jpg
  author: Didier Descouens
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Menilite.jpg
mesolite:
- path: mesolite/1.jpg
  commons_file_name: Mesolite.jpg
  author: User:pepperedjane
  licence: Public domain
  licence_url: ''
  source_url: https://commons.wikimedia.org/wiki/File:Mesolite.jpg
meteorite:
- path: meteorite/1.jpg
  commons_file_name: TamentitMeteorite.JPG
  author: Ji-Elle
  licence: Public domain
  licence_url: ''
  source_url: https://commons.wikimedia.org/wiki/File:TamentitMeteorite.JPG
- path: meteorite/2.jpg
  commons_file_name: Murnpeowie meteorite.jpg
  author: James St. John
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://commons.wikimedia.org/wiki/File:Murnpeowie_meteorite.jpg
microcline:
- path: microcline/1.jpg
  commons_file_name: Microcline-fel1c.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Microcline-fel1c.jpg
millerite:
- path: millerite/1.jpg
  commons_file_name: Millerite1 - Poudrette quarry, Mont Saint-Hilaire, Quebec, Canada.jpg
  author: Modris Baum
  licence: Public domain
  licence_url: ''
  source_url: https://commons.wikimedia.org/wiki/File:Millerite1_-_Poudrette_quarry,_Mont_Saint-Hilaire,_Quebec,_Canada.jpg
mimetite:
- path: mimetite/1.jpg
  commons_file_name: Mimetite - Congreso-León mines, San Pedro Corralitos, Chihuahua, Mexico.jpg
  author: Ivar Leidus
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Mimetite_-_Congreso-Le%C3%B3n_mines,_San_Pedro_Corralitos,_Chihuahua,_Mexico.jpg
moissanite:
- path: moissanite/1.jpg
  commons_file_name: Moissanite (synthetic silicon carbide) 5.jpg
  author: James St. John
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://commons.wikimedia.org/wiki/File:Moissanite_(synthetic_silicon_carbide)_5.jpg
moldavite:
- path: moldavite/1.jpg
  commons_file_name: Moldavite Besednice.jpg
  author: H. Raab (User:Vesta)
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Moldavite_Besednice.jpg
- path: moldavite/2.jpg
  commons_file_name: ''
  author: James St. John
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://www.flickr.com/photos/47445767@N05/14609742880
- path: moldavite/3.jpg
  commons_file_name: Moldavite No.2.jpg
  author: Onohej zlatove
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Moldavite_No.2.jpg
molybdenite:
- path: molybdenite/1.jpg
  commons_file_name: Molybdenite quebec2.jpg
  author: Didier Descouens
  licence: CC BY 3.0
  licence_url: https://creativecommons.org/licenses/by/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Molybdenite_quebec2.jpg
- path: molybdenite/2.jpg
  commons_file_name: Molybdenglans.jpg
  author: User Tor Svensson
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Molybdenglans.jpg
monazite:
- path: monazite/1.jpg
  commons_file_name: Monazite - Rostadheia, Iveland, Norvegia 01.jpg
  author: Aangelo
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Monazite_-_Rostadheia,_Iveland,_Norvegia_01.jpg
- path: monazite/2.jpg
  commons_file_name: Monazit, Evje, Norwegen.jpg
  author: Jan Czeczotka
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Monazit,_Evje,_Norwegen.jpg
moonstone:
- path: moonstone/1.jpg
  commons_file_name: Moonstone (iridescent sodic feldspar) 5.jpg
  author: James St. John
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://commons.wikimedia.org/wiki/File:Moonstone_(iridescent_sodic_feldspar)_5.jpg
- path: moonstone/2.jpg
  commons_file_name: Feldspar 9.jpg
  author: Géry PARENT
  licence: Public domain
  licence_url: ''
  source_url: https://commons.wikimedia.org/wiki/File:Feldspar_9.jpg
- path: moonstone/3.jpg
  commons_file_name: AdulaireSuisse2.jpg
  author: Didier Descouens
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:AdulaireSuisse2.jpg
morganite:
- path: morganite/1.jpg
  commons_file_name: Beryl-35880.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Beryl-35880.jpg
- path: morganite/2.jpg
  commons_file_name: Beryl var morganite NHMLA.png
  author: Eric Polk
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Beryl_var_morganite_NHMLA.png
morion:
- path: morion/1.jpg
  commons_file_name: Estonian Museum of Natural History Specimen No 203750 photo (g243 g243-64 1 jpg).jpg
  author: Tõnis Saadre
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Estonian_Museum_of_Natural_History_Specimen_No_203750_photo_(g243_g243-64_1_jpg).jpg
mother-of-pearl:
- path: mother-of-pearl/1.jpg
  commons_file_name: Pinctada margaritifera (black-lipped pearl oyster) (Tuamotu Islands, French Polynesia, Pacific Ocean).jpg
  author: James St. John
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://commons.wikimedia.org/wiki/File:Pinctada_margaritifera_(black-lipped_pearl_oyster)_(Tuamotu_Islands,_French_Polynesia,_Pacific_Ocean).jpg
muscovite:
- path: muscovite/1.jpg
  commons_file_name: Muscovite-Albite-122887.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Muscovite-Albite-122887.jpg
- path: muscovite/2.jpg
  commons_file_name: Estonian Museum of Natural History Specimen No 202380 photo (g27 g27-743 1 jpg).jpg
  author: Mai Seppel
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Estonian_Museum_of_Natural_History_Specimen_No_202380_photo_(g27_g27-743_1_jpg).jpg
- path: muscovite/3.jpg
  commons_file_name: Muscovite-Quartz-199362.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Muscovite-Quartz-199362.jpg
natrolite:
- path: natrolite/1.jpg
  commons_file_name: Natroliteinde1.jpg
  author: Didier Descouens
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Natroliteinde1.jpg
- path: natrolite/2.jpg
  commons_file_name: Apophyllitenatrolite.jpg
  author: Didier Descouens
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Apophyllitenatrolite.jpg
nepheline:
- path: nepheline/1.jpg
  commons_file_name: Nepheline.jpg
  author: Zimbres
  licence: CC BY-SA 2.5
  licence_url: https://creativecommons.org/licenses/by-sa/2.5/
  source_url: https://commons.wikimedia.org/wiki/File:Nepheline.jpg
nephrite:
- path: nephrite/1.jpg
  commons_file_name: Estonian Museum of Natural History Specimen No 202368 photo (g27 g27-731 1 jpg).jpg
  author: Mai Seppel
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Estonian_Museum_of_Natural_History_Specimen_No_202368_photo_(g27_g27-731_1_jpg).jpg
- path: nephrite/2.jpg
  commons_file_name: New Zealand nephrite, Museum of New Zealand Tepapa Tongarewa, Wellington.jpg
  author: Wmpearl
  licence: Public domain
  licence_url: ''
  source_url: https://commons.wikimedia.org/wiki/File:New_Zealand_nephrite,_Museum_of_New_Zealand_Tepapa_Tongarewa,_Wellington.jpg
- path: nephrite/3.jpg
  commons_file_name: Nephrite jordanow slaski.jpg
  author: Piotr Sosnowski
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Nephrite_jordanow_slaski.jpg
nickeline:
- path: nickeline/1.jpg
  commons_file_name: Nickeline.jpg
  author: Didier Descouens
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Nickeline.jpg
novaculite:
- path: novaculite/1.jpg
  commons_file_name: Novaculite (GeoDIL number - 481).jpg
  author: Nessa Eull
  licence: CC0
  licence_url: https://creativecommons.org/publicdomain/zero/1.0/
  source_url: https://commons.wikimedia.org/wiki/File:Novaculite_(GeoDIL_number_-_481).jpg
obsidian:
- path: obsidian/1.jpg
  commons_file_name: Obsidian 8.jpg
  author: James St. John
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://commons.wikimedia.org/wiki/File:Obsidian_8.jpg
- path: obsidian/2.jpg
  commons_file_name: Lipari-Obsidienne (5).jpg
  author: Ji-Elle It feels nice and warm It feels like a love storm
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Lipari-Obsidienne_(5).jpg
- path: obsidian/3.jpg
  commons_file_name: At Cueva del Viento 2023 108.jpg
  author: Photograph by Mike Peel (www.mikepeel.net).
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:At_Cueva_del_Viento_2023_108.jpg
ocean-jasper:
- path: ocean-jasper/1.jpg
  commons_file_name: ''
  author: zygzee
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://www.flickr.com/photos/88422708@N00/1453112071
okenite:
- path: okenite/1.jpg
  commons_file_name: OkeniteII.jpg
  author: Didier Descouens
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:OkeniteII.jpg
olivenite:
- path: olivenite/1.jpg
  commons_file_name: Olivenite-89337.jpg
  author: Christian Rewitzer
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Olivenite-89337.jpg
olivine:
- path: olivine/1.jpg
  commons_file_name: Olivine-gem7-10a.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Olivine-gem7-10a.jpg
- path: olivine/2.jpg
  commons_file_name: Peridot2.jpg
  author: S kitahashi
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Peridot2.jpg
oolite:
- path: oolite/1.jpg
  commons_file_name: BS Rogenstein.JPG
  author: TeWeBs
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:BS_Rogenstein.JPG
opal:
- path: opal/1.jpg
  commons_file_name: Precious opal (Coober Pedy Opal Field, South Australia).jpg
  author: James St. John
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://commons.wikimedia.org/wiki/File:Precious_opal_(Coober_Pedy_Opal_Field,_South_Australia).jpg
- path: opal/2.jpg
  commons_file_name: Opal-53714.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Opal-53714.jpg
- path: opal/3.jpg
  commons_file_name: ''
  author: greyloch
  licence: CC BY-SA 2.0
  licence_url: https://creativecommons.org/licenses/by-sa/2.0/
  source_url: https://www.flickr.com/photos/7168480@N02/19554408718
orange-calcite:
- path: orange-calcite/1.jpg
  commons_file_name: ''
  author: cyberpunk65
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://www.flickr.com/photos/84375161@N08/8023404087
orpiment:
- path: orpiment/1.jpg
  commons_file_name: Orpiment 6.jpg
  author: Géry PARENT
  licence: Public domain
  licence_url: ''
  source_url: https://commons.wikimedia.org/wiki/File:Orpiment_6.jpg
- path: orpiment/2.jpg
  commons_file_name: Orpiment (Balya Mine, Balya, Turkey) (18287143943).jpg
  author: James St. John
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://commons.wikimedia.org/wiki/File:Orpiment_(Balya_Mine,_Balya,_Turkey)_(18287143943).jpg
orthoclase:
- path: orthoclase/1.jpg
  commons_file_name: OrthoclaseBresil.jpg
  author: Didier Descouens
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:OrthoclaseBresil.jpg
pallasite:
- path: pallasite/1.jpg
  commons_file_name: Esquel.jpg
  author: Doug Bowman
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://commons.wikimedia.org/wiki/File:Esquel.jpg
paraiba-tourmaline:
- path: paraiba-tourmaline/1.jpg
  commons_file_name: '- paraiba tourmaine.png'
  author: GlobalGemology
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:-_paraiba_tourmaine.png
pearl:
- path: pearl/1.jpg
  commons_file_name: ''
  author: Milica Sekulic
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://www.flickr.com/photos/84059604@N00/310678628
- path: pearl/2.jpg
  commons_file_name: Various pearls.jpg
  author: MASAYUKI KATO
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Various_pearls.jpg
pectolite:
- path: pectolite/1.jpg
  commons_file_name: Pectolite-342708.jpg
  author: Yaiba Sakaguchi
  licence: Public domain
  licence_url: ''
  source_url: https://commons.wikimedia.org/wiki/File:Pectolite-342708.jpg
- path: pectolite/2.jpg
  commons_file_name: Pektolith Calcit, Pfalz.jpg
  author: Elena Ternovaja
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Pektolith_Calcit,_Pfalz.jpg
pentagonite:
- path: pentagonite/1.jpg
  commons_file_name: Pentagonite-177805.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Pentagonite-177805.jpg
peridot:
- path: peridot/1.jpg
  commons_file_name: Forsterite-188141.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Forsterite-188141.jpg
- path: peridot/2.jpg
  commons_file_name: ''
  author: James St. John
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://www.flickr.com/photos/47445767@N05/31834223564
- path: peridot/3.jpg
  commons_file_name: Forsterite-Olivine-tmu14a.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Forsterite-Olivine-tmu14a.jpg
petalite:
- path: petalite/1.jpg
  commons_file_name: Petalite.jpg
  author: Eurico Zimbres
  licence: CC BY-SA 2.5
  licence_url: https://creativecommons.org/licenses/by-sa/2.5/
  source_url: https://commons.wikimedia.org/wiki/File:Petalite.jpg
- path: petalite/2.jpg
  commons_file_name: Petalite-83171.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Petalite-83171.jpg
- path: petalite/3.jpg
  commons_file_name: Petalite-289140.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Petalite-289140.jpg
petrified-wood:
- path: petrified-wood/2.jpg
  commons_file_name: Petrified wood 01.jpg
  author: Géry PARENT
  licence: Public domain
  licence_url: ''
  source_url: https://commons.wikimedia.org/wiki/File:Petrified_wood_01.jpg
phantom-quartz:
- path: phantom-quartz/1.jpg
  commons_file_name: QuartzFantome.jpg
  author: Didier Descouens
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:QuartzFantome.jpg
phenakite:
- path: phenakite/1.jpg
  commons_file_name: Fenacitas.jpg
  author: WesternDevil
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Fenacitas.jpg
phlogopite:
- path: phlogopite/1.jpg
  commons_file_name: PhlogopiteMonteSommaIII.jpg
  author: Didier Descouens
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:PhlogopiteMonteSommaIII.jpg
piemontite:
- path: piemontite/1.jpg
  commons_file_name: Piemontite -St.Marcel, Aosta.JPG
  author: Aangelo
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Piemontite_-St.Marcel,_Aosta.JPG
pink-opal:
- path: pink-opal/1.jpg
  commons_file_name: Quincyte, sépiolite 7100.5392.jpg
  author: Géry PARENT
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Quincyte,_s%C3%A9piolite_7100.5392.jpg
pink-sapphire:
- path: pink-sapphire/1.jpg
  commons_file_name: Pink sapphire ring.jpg
  author: Charles J. Sharp
  licence: CC BY 2.5
  licence_url: https://creativecommons.org/licenses/by/2.5/
  source_url: https://commons.wikimedia.org/wiki/File:Pink_sapphire_ring.jpg
pink-tourmaline:
- path: pink-tourmaline/1.jpg
  commons_file_name: Brazilian pink tormaline - Rubellite.jpg
  author: Mauro Cateb
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Brazilian_pink_tormaline_-_Rubellite.jpg
- path: pink-tourmaline/2.jpg
  commons_file_name: Rubellite tourmaline 1.jpg
  author: James St. John
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://commons.wikimedia.org/wiki/File:Rubellite_tourmaline_1.jpg
platinum:
- path: platinum/1.jpg
  commons_file_name: Platinum nuggets.jpg
  author: Aram Dulyan (User:Aramgutang)
  licence: Public domain
  licence_url: ''
  source_url: https://commons.wikimedia.org/wiki/File:Platinum_nuggets.jpg
pollucite:
- path: pollucite/1.jpg
  commons_file_name: Pollucite-193819.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Pollucite-193819.jpg
- path: pollucite/2.jpg
  commons_file_name: Pollucite-83172.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Pollucite-83172.jpg
porphyry:
- path: porphyry/1.jpg
  commons_file_name: '"Imperial Porphyry" - porphyritic metadacite to porphyritic meta-andesite (Dokhan Volcanics, Neoproterozoic, ~593-602 Ma; Mons Porphyrites, Red Sea Mountains, Egypt) 2 (30040632451).jpg'
  author: James St. John
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://commons.wikimedia.org/wiki/File:%22Imperial_Porphyry%22_-_porphyritic_metadacite_to_porphyritic_meta-andesite_(Dokhan_Volcanics,_Neoproterozoic,_~593-602_Ma;_Mons_Porphyrites,_Red_Sea_Mountains,_Egypt)_2_(30040632451).jpg
prasiolite:
- path: prasiolite/1.jpg
  commons_file_name: Brazilian prasiolite.jpg
  author: Mauro Cateb
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Brazilian_prasiolite.jpg
prehnite:
- path: prehnite/1.jpg
  commons_file_name: Prehnite - Southbury, Connecticut, USA.jpg
  author: Ivar Leidus
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Prehnite_-_Southbury,_Connecticut,_USA.jpg
- path: prehnite/2.jpg
  commons_file_name: ''
  author: subarcticmike
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://www.flickr.com/photos/31856336@N03/11167358436
- path: prehnite/3.jpg
  commons_file_name: Estonian Museum of Natural History Specimen No 202539 photo (g27 g27-884 1 jpg).jpg
  author: Mai Seppel
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Estonian_Museum_of_Natural_History_Specimen_No_202539_photo_(g27_g27-884_1_jpg).jpg
proustite:
- path: proustite/1.jpg
  commons_file_name: Proustite-md4a.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Proustite-md4a.jpg
- path: proustite/2.jpg
  commons_file_name: Proustite (long prismatic crystal) - Chanarcillo, Copiapo Province, Atacama Region, Chile.jpg
  author: Terry Wallace
  licence: Public domain
  licence_url: ''
  source_url: https://commons.wikimedia.org/wiki/File:Proustite_(long_prismatic_crystal)_-_Chanarcillo,_Copiapo_Province,_Atacama_Region,_Chile.jpg
pumice:
- path: pumice/1.jpg
  commons_file_name: Pumice (Holocene, ~7550-7760 a; Route 138 roadcut southeast of Clearwater, Oregon, USA) 6.jpg
  author: James St. John
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://commons.wikimedia.org/wiki/File:Pumice_(Holocene,_~7550-7760_a;_Route_138_roadcut_southeast_of_Clearwater,_Oregon,_USA)_6.jpg
purpurite:
- path: purpurite/1.jpg
  commons_file_name: Naturkundemuseum Berlin - Purpurit, Usakos, Erongogebirge, Namibia.jpg
  author: Raimond Spekking
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Naturkundemuseum_Berlin_-_Purpurit,_Usakos,_Erongogebirge,_Namibia.jpg
pyrargyrite:
- path: pyrargyrite/1.jpg
  commons_file_name: Pyrarygite.jpg
  author: Didier Descouens
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Pyrarygite.jpg
- path: pyrargyrite/2.jpg
  commons_file_name: Acanthite-Pyrargyrite-195460.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Acanthite-Pyrargyrite-195460.jpg
pyrite:
- path: pyrite/1.jpg
  commons_file_name: Pyrite - Huanzala mine, Huallanca, Bolognesi, Ancash, Peru.jpg
  author: Ivar Leidus
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Pyrite_-_Huanzala_mine,_Huallanca,_Bolognesi,_Ancash,_Peru.jpg
- path: pyrite/2.jpg
  commons_file_name: ''
  author: Smithsonian NMNH Education and Outreach
  licence: CC0
  licence_url: https://creativecommons.org/publicdomain/zero/1.0/
  source_url: http://n2t.net/ark:/65665/3a45dbda1-13a1-4b93-a051-9068a22e3d11
pyrolusite:
- path: pyrolusite/1.jpg
  commons_file_name: Pyrolusite botryoidal.jpg
  author: Aram Dulyan (User:Aramgutang)
  licence: Public domain
  licence_url: ''
  source_url: https://commons.wikimedia.org/wiki/File:Pyrolusite_botryoidal.jpg
- path: pyrolusite/2.jpg
  commons_file_name: Estonian Museum of Natural History Specimen No 201952 photo (g27 g27-284 1 jpg).jpg
  author: Mai Seppel
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Estonian_Museum_of_Natural_History_Specimen_No_201952_photo_(g27_g27-284_1_jpg).jpg
pyromorphite:
- path: pyromorphite/1.jpg
  commons_file_name: Pyromorphiteussel1.jpg
  author: Didier Descouens
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Pyromorphiteussel1.jpg
- path: pyromorphite/2.jpg
  commons_file_name: Pyromorphite - Santa Eufemia, Cordoba, Spain.jpg
  author: Ivar Leidus
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Pyromorphite_-_Santa_Eufemia,_Cordoba,_Spain.jpg
- path: pyromorphite/3.jpg
  commons_file_name: Pyromorphite Daoping MNHN Minéralogie.jpg
  author: Marie-Lan Taÿ Pamart
  licence: CC BY 4.0
  licence_url: https://creativecommons.org/licenses/by/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Pyromorphite_Daoping_MNHN_Min%C3%A9ralogie.jpg
pyrope:
- path: pyrope/1.jpg
  commons_file_name: Grenat pyrope 1.jpg
  author: Géry PARENT
  licence: Public domain
  licence_url: ''
  source_url: https://commons.wikimedia.org/wiki/File:Grenat_pyrope_1.jpg
pyrophyllite:
- path: pyrophyllite/1.jpg
  commons_file_name: Pyrophyllite-386094.jpg
  author: John Krygier
  licence: Public domain
  licence_url: ''
  source_url: https://commons.wikimedia.org/wiki/File:Pyrophyllite-386094.jpg
pyrrhotite:
- path: pyrrhotite/1.jpg
  commons_file_name: Massive sulfide (Pt-Pd-rich chalcopyrite-pyrrhotite) Stillwater mine MT.jpg
  author: James St. John
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://commons.wikimedia.org/wiki/File:Massive_sulfide_(Pt-Pd-rich_chalcopyrite-pyrrhotite)_Stillwater_mine_MT.jpg
quartzite:
- path: quartzite/1.jpg
  commons_file_name: Sioux Quartzite (Paleoproterozoic, 1.65 to 1.70 Ga; Transcontinental Arch, USA) 18.jpg
  author: James St. John
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://commons.wikimedia.org/wiki/File:Sioux_Quartzite_(Paleoproterozoic,_1.65_to_1.70_Ga;_Transcontinental_Arch,_USA)_18.jpg
realgar:
- path: realgar/1.jpg
  commons_file_name: Realgar-Calcite-37467.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Realgar-Calcite-37467.jpg
- path: realgar/2.jpg
  commons_file_name: Estonian Museum of Natural History Specimen No 201705 photo (g27 g27-37 1 jpg).jpg
  author: Mai Seppel
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Estonian_Museum_of_Natural_History_Specimen_No_201705_photo_(g27_g27-37_1_jpg).jpg
- path: realgar/3.jpg
  commons_file_name: Realgar-606199.jpg
  author: John Sobolewski (JSS)
  licence: CC BY 3.0
  licence_url: https://creativecommons.org/licenses/by/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Realgar-606199.jpg
red-beryl:
- path: red-beryl/1.jpg
  commons_file_name: Béryl Rouge.jpg
  author: Didier Descouens
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:B%C3%A9ryl_Rouge.jpg
rhodochrosite:
- path: rhodochrosite/1.jpg
  commons_file_name: ''
  author: cobalt123
  licence: CC BY-SA 2.0
  licence_url: https://creativecommons.org/licenses/by-sa/2.0/
  source_url: https://www.flickr.com/photos/66606673@N00/381329714
- path: rhodochrosite/2.jpg
  commons_file_name: Freiberg, Terra mineralia, Rhodochrosit.JPG
  author: Dguendel
  licence: CC BY 4.0
  licence_url: https://creativecommons.org/licenses/by/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Freiberg,_Terra_mineralia,_Rhodochrosit.JPG
rhodonite:
- path: rhodonite/1.jpg
  commons_file_name: 8224M-rhodonite3.jpg
  author: CarlesMillan
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:8224M-rhodonite3.jpg
- path: rhodonite/2.jpg
  commons_file_name: Museo de La Plata - Rodonita.jpg
  author: Beatrice Murch from Buenos Aires, Argentina
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://commons.wikimedia.org/wiki/File:Museo_de_La_Plata_-_Rodonita.jpg
rhyolite:
- path: rhyolite/1.jpg
  commons_file_name: Rhyolite (GeoDIL number - 52).jpg
  author: Joseph H. Hartman
  licence: CC0
  licence_url: https://creativecommons.org/publicdomain/zero/1.0/
  source_url: https://commons.wikimedia.org/wiki/File:Rhyolite_(GeoDIL_number_-_52).jpg
rosasite:
- path: rosasite/1.jpg
  commons_file_name: Rosasite-288692.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Rosasite-288692.jpg
rose-quartz:
- path: rose-quartz/1.jpg
  commons_file_name: Rosenquarz. Hühnerkobel, Zwiesel, Bayrischer Wald-8843.jpg
  author: Raimond Spekking
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Rosenquarz._H%C3%BChnerkobel,_Zwiesel,_Bayrischer_Wald-8843.jpg
- path: rose-quartz/2.jpg
  commons_file_name: Rose quartz 12.jpg
  author: James St. John
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://commons.wikimedia.org/wiki/File:Rose_quartz_12.jpg
- path: rose-quartz/3.jpg
  commons_file_name: Estonian Museum of Natural History Specimen No 201835 photo (g27 g27-168 jpg).jpg
  author: Kaarel Tiidus
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Estonian_Museum_of_Natural_History_Specimen_No_201835_photo_(g27_g27-168_jpg).jpg
ruby:
- path: ruby/1.jpg
  commons_file_name: Corundum-215330.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Corundum-215330.jpg
- path: ruby/2.jpg
  commons_file_name: Rubis, calcite 12.jpg
  author: Parent Géry
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Rubis,_calcite_12.jpg
- path: ruby/3.jpg
  commons_file_name: Ruby loose stone.jpg
  author: Sasaki kijinuko
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Ruby_loose_stone.jpg
ruby-in-zoisite:
- path: ruby-zoisite/1.jpg
  commons_file_name: Zoïsite.jpg
  author: Didier Descouens
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Zo%C3%AFsite.jpg
rutilated-quartz:
- path: rutilated-quartz/1.jpg
  commons_file_name: Quartz a rutile.jpg
  author: Didier Descouens
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Quartz_a_rutile.jpg
- path: rutilated-quartz/2.jpg
  commons_file_name: Kwarc z rutylem, Brazylia.JPG
  author: Kluka
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Kwarc_z_rutylem,_Brazylia.JPG
- path: rutilated-quartz/3.jpg
  commons_file_name: Rutilated Quartz Specimen 5 - golden rutile strands.jpg
  author: FluffyThornOnRose
  licence: CC BY 4.0
  licence_url: https://creativecommons.org/licenses/by/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Rutilated_Quartz_Specimen_5_-_golden_rutile_strands.jpg
rutile:
- path: rutile/1.jpg
  commons_file_name: Rutile-ww7a.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Rutile-ww7a.jpg
- path: rutile/2.jpg
  commons_file_name: Topaze, rutile, rhyolite.jpg
  author: Parent Géry
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Topaze,_rutile,_rhyolite.jpg
- path: rutile/3.jpg
  commons_file_name: Rutilo.jpg
  author: Bergminer
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Rutilo.jpg
sanidine:
- path: sanidine/1.jpg
  commons_file_name: Sanidine-477065.jpg
  author: Val Collins
  licence: Public domain
  licence_url: ''
  source_url: https://commons.wikimedia.org/wiki/File:Sanidine-477065.jpg
sapphire:
- path: sapphire/1.jpg
  commons_file_name: Sapphire (corundum) (26663158752).jpg
  author: James St. John
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://commons.wikimedia.org/wiki/File:Sapphire_(corundum)_(26663158752).jpg
- path: sapphire/2.jpg
  commons_file_name: Sapphire oval, untreated 2.25cts.jpg
  author: Wiener Edelstein Zentrum
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Sapphire_oval,_untreated_2.25cts.jpg
- path: sapphire/3.jpg
  commons_file_name: Logan Sapphire 10956420 cropped.png
  author: Chip Clark, Smithsonian staff
  licence: Public domain
  licence_url: ''
  source_url: https://commons.wikimedia.org/wiki/File:Logan_Sapphire_10956420_cropped.png
scapolite:
- path: scapolite/1.jpg
  commons_file_name: Skapolit,1 Benono, Madagaskar.jpg
  author: Kluka
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Skapolit,1_Benono,_Madagaskar.jpg
scheelite:
- path: scheelite/1.jpg
  commons_file_name: Scheelite MHNT.MIN.2004.0.88 (p).jpg
  author: Didier Descouens
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Scheelite_MHNT.MIN.2004.0.88_(p).jpg
- path: scheelite/2.jpg
  commons_file_name: Scheelit, Xuebaoding Mountain.jpg
  author: Lodewicus de Honsvels
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Scheelit,_Xuebaoding_Mountain.jpg
scolecite:
- path: scolecite/1.jpg
  commons_file_name: Scolécite.jpg
  author: Didier Descouens
  licence: CC BY 4.0
  licence_url: https://creativecommons.org/licenses/by/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Scol%C3%A9cite.jpg
scorodite:
- path: scorodite/1.jpg
  commons_file_name: Scorodite-scoro-20a.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Scorodite-scoro-20a.jpg
selenite:
- path: selenite/2.jpg
  commons_file_name: Gypse Caresse.jpg
  author: Didier Descouens
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Gypse_Caresse.jpg
serandite:
- path: serandite/1.jpg
  commons_file_name: Serandite-Aegirine-20264.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Serandite-Aegirine-20264.jpg
seraphinite:
- path: seraphinite/1.jpg
  commons_file_name: Seraphinite.jpg
  author: Texas Lane
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Seraphinite.jpg
serpentine:
- path: serpentine/1.jpg
  commons_file_name: Talk on Serpentine.jpg
  author: Tiia Monto
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Talk_on_Serpentine.jpg
shattuckite:
- path: shattuckite/1.jpg
  commons_file_name: Shattuckite-Calcite-244429.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Shattuckite-Calcite-244429.jpg
shungite:
- path: shungite/1.jpg
  commons_file_name: ''
  author: James St. John
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://www.flickr.com/photos/47445767@N05/48645753761
siderite:
- path: siderite/1.jpg
  commons_file_name: Baryt-siderit lauterberg hg.jpg
  author: Hannes Grobe
  licence: CC BY 3.0
  licence_url: https://creativecommons.org/licenses/by/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Baryt-siderit_lauterberg_hg.jpg
- path: siderite/2.jpg
  commons_file_name: 1156 Siderit hematit kremeň - Mlynky.jpg
  author: Mineralysk
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:1156_Siderit_hematit_kreme%C5%88_-_Mlynky.jpg
sillimanite:
- path: sillimanite/1.jpg
  commons_file_name: Sillimanite.jpg
  author: S kitahashi
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Sillimanite.jpg
silver:
- path: silver/1.jpg
  commons_file_name: Acanthite-Silver-imiter4.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Acanthite-Silver-imiter4.jpg
sinhalite:
- path: sinhalite/1.jpg
  commons_file_name: Sinhalite-656999.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Sinhalite-656999.jpg
smithsonite:
- path: smithsonite/1.jpg
  commons_file_name: Smithsonite Kelly New Mexico.jpg
  author: Kaldari
  licence: CC0
  licence_url: https://creativecommons.org/publicdomain/zero/1.0/
  source_url: https://commons.wikimedia.org/wiki/File:Smithsonite_Kelly_New_Mexico.jpg
- path: smithsonite/2.jpg
  commons_file_name: Smithsonite - USGS Mineral Specimens 016.jpg
  author: Bureau of Mines
  licence: Public domain
  licence_url: ''
  source_url: https://commons.wikimedia.org/wiki/File:Smithsonite_-_USGS_Mineral_Specimens_016.jpg
smoky-quartz:
- path: smoky-quartz/1.jpg
  commons_file_name: Smoky-quartz-TUCQTZ09-03-arkenstone-irocks.png
  author: Rob Lavinsky
  licence: CC BY 3.0
  licence_url: https://creativecommons.org/licenses/by/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Smoky-quartz-TUCQTZ09-03-arkenstone-irocks.png
- path: smoky-quartz/2.jpg
  commons_file_name: Almandine-Quartz-210868.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Almandine-Quartz-210868.jpg
snowflake-obsidian:
- path: snowflake-obsidian/1.jpg
  commons_file_name: ''
  author: James St. John
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://www.flickr.com/photos/47445767@N05/16561606417
soapstone:
- path: soapstone/1.jpg
  commons_file_name: Soapstone (Speckstein) - several colored samples.jpg
  author: 'Ra''ike (see also: de:Benutzer:Ra''ike)'
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Soapstone_(Speckstein)_-_several_colored_samples.jpg
- path: soapstone/2.jpg
  commons_file_name: Museo de La Plata -Talco, Silicato de magnesio.jpg
  author: Beatrice Murch from Buenos Aires, Argentina
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://commons.wikimedia.org/wiki/File:Museo_de_La_Plata_-Talco,_Silicato_de_magnesio.jpg
sodalite:
- path: sodalite/1.jpg
  commons_file_name: Sodalith - Rohstein.jpg
  author: 'Ra''ike (see also: de:Benutzer:Ra''ike)'
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Sodalith_-_Rohstein.jpg
- path: sodalite/2.jpg
  commons_file_name: 1Sodalit.jpeg
  author: Adam Ognisty
  licence: CC BY 3.0
  licence_url: https://creativecommons.org/licenses/by/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:1Sodalit.jpeg
spectrolite:
- path: spectrolite/1.jpg
  commons_file_name: Spectrolite from Ylämaa.jpg
  author: Mjeltsch
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Spectrolite_from_Yl%C3%A4maa.jpg
spessartine:
- path: spessartine/1.jpg
  commons_file_name: Orange spessartine garnet 1.jpg
  author: James St. John
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://commons.wikimedia.org/wiki/File:Orange_spessartine_garnet_1.jpg
- path: spessartine/2.jpg
  commons_file_name: Spessartien brown.jpg
  author: Quatrostein
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Spessartien_brown.jpg
sphalerite:
- path: sphalerite/1.jpg
  commons_file_name: Sphalerite - Iron Cap mine, Graham, Arizona, USA.jpg
  author: Ivar Leidus
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Sphalerite_-_Iron_Cap_mine,_Graham,_Arizona,_USA.jpg
- path: sphalerite/2.jpg
  commons_file_name: Sphalerite - Creede, Mineral County, Colorado, USA.jpg
  author: Ivar Leidus
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Sphalerite_-_Creede,_Mineral_County,_Colorado,_USA.jpg
- path: sphalerite/3.jpg
  commons_file_name: Sphalerite (GeoDIL number - 1097).jpg
  author: Darla Sondrol
  licence: CC0
  licence_url: https://creativecommons.org/publicdomain/zero/1.0/
  source_url: https://commons.wikimedia.org/wiki/File:Sphalerite_(GeoDIL_number_-_1097).jpg
spinel:
- path: spinel/1.jpg
  commons_file_name: Spinel-tmu22c.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Spinel-tmu22c.jpg
- path: spinel/2.jpg
  commons_file_name: Spinel2.jpg
  author: S kitahashi
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Spinel2.jpg
- path: spinel/3.jpg
  commons_file_name: Spinelle (Chine) 1.JPG
  author: Parent Géry
  licence: CC0
  licence_url: https://creativecommons.org/publicdomain/zero/1.0/
  source_url: https://commons.wikimedia.org/wiki/File:Spinelle_(Chine)_1.JPG
spodumene:
- path: spodumene/1.jpg
  commons_file_name: Kunzite, tourmaline, pollucite 3.jpg
  author: Parent Géry
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Kunzite,_tourmaline,_pollucite_3.jpg
star-ruby:
- path: star-ruby/1.jpg
  commons_file_name: DeLong Ruby.png
  author: HandsomeMrToad
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:DeLong_Ruby.png
star-sapphire:
- path: star-sapphire/1.jpg
  commons_file_name: Star of Bombay.jpg
  author: James St. John
  licence: CC0
  licence_url: https://creativecommons.org/publicdomain/zero/1.0/
  source_url: https://commons.wikimedia.org/wiki/File:Star_of_Bombay.jpg
staurolite:
- path: staurolite/1.jpg
  commons_file_name: Staurolite-26463.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Staurolite-26463.jpg
- path: staurolite/2.jpg
  commons_file_name: Staurolite-37001.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Staurolite-37001.jpg
- path: staurolite/3.jpg
  commons_file_name: ''
  author: James St. John
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://www.flickr.com/photos/47445767@N05/32574970652
stibnite:
- path: stibnite/1.jpg
  commons_file_name: Antimonit 02.jpg
  author: H. Zell
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Antimonit_02.jpg
- path: stibnite/2.jpg
  commons_file_name: Harvard Museum of Natural History. Stibnite. (Iyo) Ehime, Shikoku, Japan (DerHexer) 2012-07-20.jpg
  author: DerHexer, Wikimedia Commons
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Harvard_Museum_of_Natural_History._Stibnite._(Iyo)_Ehime,_Shikoku,_Japan_(DerHexer)_2012-07-20.jpg
- path: stibnite/3.jpg
  commons_file_name: Antimonit Quarz aus Japan.jpg
  author: Burkhard Mücke
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Antimonit_Quarz_aus_Japan.jpg
stilbite:
- path: stilbite/1.jpg
  commons_file_name: Fluorapophyllite-Stilbite-Ca-indi-52b.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Fluorapophyllite-Stilbite-Ca-indi-52b.jpg
- path: stilbite/2.jpg
  commons_file_name: StilbiteInde2.jpg
  author: Didier Descouens
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:StilbiteInde2.jpg
strawberry-quartz:
- path: strawberry-quartz/1.jpg
  commons_file_name: Kwarc truskawkowy (z inkluzjami hematytu) - Kazachstan.jpg
  author: Lech Darski
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Kwarc_truskawkowy_(z_inkluzjami_hematytu)_-_Kazachstan.jpg
sugilite:
- path: sugilite/1.jpg
  commons_file_name: Sugilite-40452.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Sugilite-40452.jpg
- path: sugilite/2.jpg
  commons_file_name: ''
  author: James St. John
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://www.flickr.com/photos/47445767@N05/15187743917
sulfur:
- path: sulfur/1.jpg
  commons_file_name: Sulfur - El Desierto mine, San Pablo de Napa, Daniel Campos Province, Potosí, Bolivia.jpg
  author: Ivar Leidus
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Sulfur_-_El_Desierto_mine,_San_Pablo_de_Napa,_Daniel_Campos_Province,_Potos%C3%AD,_Bolivia.jpg
- path: sulfur/3.jpg
  commons_file_name: Soufresicile2.jpg
  author: Didier Descouens
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Soufresicile2.jpg
sunstone:
- path: sunstone/1.jpg
  commons_file_name: Oligoclase-Sunstone from India2.jpg
  author: Ra'ike
  licence: CC BY 3.0
  licence_url: https://creativecommons.org/licenses/by/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Oligoclase-Sunstone_from_India2.jpg
sylvite:
- path: sylvite/1.jpg
  commons_file_name: Mineral Silvina GDFL105.jpg
  author: 'Luis Miguel Bugallo Sánchez (Lmbuga Commons)(Lmbuga Galipedia) Publicada por/Publish by: Luis Miguel Bugallo Sánchez'
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Mineral_Silvina_GDFL105.jpg
- path: sylvite/2.jpg
  commons_file_name: Sylvite-halite-carnallite-polyhalite (Salado Formation, Upper Permian; Southwest Potash Mine, Eddy County, New Mexico, USA) 3.jpg
  author: James St. John
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://commons.wikimedia.org/wiki/File:Sylvite-halite-carnallite-polyhalite_(Salado_Formation,_Upper_Permian;_Southwest_Potash_Mine,_Eddy_County,_New_Mexico,_USA)_3.jpg
taaffeite:
- path: taaffeite/1.jpg
  commons_file_name: Magnesiotaaffeite-2N2S-53105.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Magnesiotaaffeite-2N2S-53105.jpg
tahitian-pearl:
- path: tahitian-pearl/1.jpg
  commons_file_name: Perle-tahiti-gauguinspearl.jpg
  author: Cabmok
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Perle-tahiti-gauguinspearl.jpg
talc:
- path: talc/1.jpg
  commons_file_name: Talc.jpg
  author: Didier Descouens
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Talc.jpg
tanzanite:
- path: tanzanite/1.jpg
  commons_file_name: Zoïsite (Tanzanite).jpg
  author: Didier Descouens
  licence: CC BY 3.0
  licence_url: https://creativecommons.org/licenses/by/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Zo%C3%AFsite_(Tanzanite).jpg
- path: tanzanite/2.jpg
  commons_file_name: Tanzanite marquise (navette) cut.jpg
  author: Wiener Edelstein Zentrum
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Tanzanite_marquise_(navette)_cut.jpg
- path: tanzanite/3.jpg
  commons_file_name: Tanzanita.jpg
  author: Gemologos2009
  licence: CC BY 3.0
  licence_url: https://creativecommons.org/licenses/by/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Tanzanita.jpg
tektite:
- path: tektite/1.jpg
  commons_file_name: Australite back obl.jpg
  author: H. Raab (User:Vesta)
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Australite_back_obl.jpg
tetrahedrite:
- path: tetrahedrite/1.jpg
  commons_file_name: Tetrahedrite - Black Pine mine, Granite Co., Montana, USA.jpg
  author: Ivar Leidus
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Tetrahedrite_-_Black_Pine_mine,_Granite_Co.,_Montana,_USA.jpg
thomsonite:
- path: thomsonite/1.jpg
  commons_file_name: Thomsonite-61017.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Thomsonite-61017.jpg
thulite:
- path: thulite/1.jpg
  commons_file_name: Thulite (GeoDIL number - 1967).jpg
  author: Shannon Heinle
  licence: CC0
  licence_url: https://creativecommons.org/publicdomain/zero/1.0/
  source_url: https://commons.wikimedia.org/wiki/File:Thulite_(GeoDIL_number_-_1967).jpg
tigers-eye:
- path: tigers-eye/1.jpg
  commons_file_name: Tiger's eye 2.jpg
  author: LivingShadow
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Tiger's_eye_2.jpg
- path: tigers-eye/2.jpg
  commons_file_name: Quartz - Tigers-Eye - raw stone from Southafrica.jpg
  author: 'Ra''ike (see also: de:Benutzer:Ra''ike)'
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Quartz_-_Tigers-Eye_-_raw_stone_from_Southafrica.jpg
- path: tigers-eye/3.jpg
  commons_file_name: Tiger's eye.jpg
  author: Marek Novotnak
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Tiger%27s_eye.jpg
titanite:
- path: titanite/1.jpg
  commons_file_name: Titanite - Tormiq valley, Haramosh Mts, Pakistan.jpg
  author: Carles Millan
  licence: CC BY 3.0
  licence_url: https://creativecommons.org/licenses/by/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Titanite_-_Tormiq_valley,_Haramosh_Mts,_Pakistan.jpg
- path: titanite/2.jpg
  commons_file_name: Titanite, Albite, Epidote, Minas Gerais, Brazil-8799.jpg
  author: Raimond Spekking
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Titanite,_Albite,_Epidote,_Minas_Gerais,_Brazil-8799.jpg
- path: titanite/3.jpg
  commons_file_name: Titanite crystals on Amphibole - Ochtendung, Eifel, Germany.jpg
  author: Fred Kruijen
  licence: CC BY-SA 3.0 nl
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/nl/
  source_url: https://commons.wikimedia.org/wiki/File:Titanite_crystals_on_Amphibole_-_Ochtendung,_Eifel,_Germany.jpg
topaz:
- path: topaz/1.jpg
  commons_file_name: Topaze Brésil.jpg
  author: Didier Descouens
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Topaze_Br%C3%A9sil.jpg
- path: topaz/2.jpg
  commons_file_name: 0000294 topaz-blue.jpg
  author: Cape Minerals
  licence: CC BY 4.0
  licence_url: https://creativecommons.org/licenses/by/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:0000294_topaz-blue.jpg
- path: topaz/3.jpg
  commons_file_name: Topaze, quartz fumé 1.jpg
  author: Parent Géry
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Topaze,_quartz_fum%C3%A9_1.jpg
torbernite:
- path: torbernite/1.jpg
  commons_file_name: Wulfenite-Kasolite-Torbernite-214957.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Wulfenite-Kasolite-Torbernite-214957.jpg
tourmaline:
- path: tourmaline/1.jpg
  commons_file_name: Various tourmaline crystals, including some watermelon versions 2.jpg
  author: W.carter
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Various_tourmaline_crystals,_including_some_watermelon_versions_2.jpg
- path: tourmaline/2.jpg
  commons_file_name: Estonian Museum of Natural History Specimen No 189575 photo (g285 g285-23 jpg).jpg
  author: Tiit Hunt
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Estonian_Museum_of_Natural_History_Specimen_No_189575_photo_(g285_g285-23_jpg).jpg
- path: tourmaline/3.jpg
  commons_file_name: Schorl - Galiléia, Minas Gerais, Brazil.jpg
  author: Ivar Leidus
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Schorl_-_Galil%C3%A9ia,_Minas_Gerais,_Brazil.jpg
travertine:
- path: travertine/1.jpg
  commons_file_name: Trav.jpg
  author: Paolopaolo714
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Trav.jpg
tremolite:
- path: tremolite/1.jpg
  commons_file_name: Tremolite Campolungo.jpg
  author: Didier Descouens
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Tremolite_Campolungo.jpg
- path: tremolite/2.jpg
  commons_file_name: Tremolit, Calcit, Dolomit aus Tessin, Schweiz.jpg
  author: Elena Ternovaja
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Tremolit,_Calcit,_Dolomit_aus_Tessin,_Schweiz.jpg
tsavorite:
- path: tsavorite/1.jpg
  commons_file_name: Grossular-4jg61a.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Grossular-4jg61a.jpg
- path: tsavorite/2.jpg
  commons_file_name: Grossular-121703.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Grossular-121703.jpg
tugtupite:
- path: tugtupite/1.jpg
  commons_file_name: Tugtupite 3.JPG
  author: Géry PARENT
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Tugtupite_3.JPG
turquoise:
- path: turquoise/1.jpg
  commons_file_name: Turquoise-40031.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Turquoise-40031.jpg
- path: turquoise/2.jpg
  commons_file_name: Turquoise (Blue Moon Mine, Candelaria Hills, west of Tonopah, Nevada, USA) 1.jpg
  author: James St. John
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://commons.wikimedia.org/wiki/File:Turquoise_(Blue_Moon_Mine,_Candelaria_Hills,_west_of_Tonopah,_Nevada,_USA)_1.jpg
- path: turquoise/3.jpg
  commons_file_name: Estonian Museum of Natural History Specimen No 178057 photo (g229 g229-420 jpg).jpg
  author: Tiit Hunt
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Estonian_Museum_of_Natural_History_Specimen_No_178057_photo_(g229_g229-420_jpg).jpg
ulexite:
- path: ulexite/1.jpg
  commons_file_name: Ulexite-Calcite-40062.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Ulexite-Calcite-40062.jpg
unakite:
- path: unakite/1.jpg
  commons_file_name: ''
  author: James St. John
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://www.flickr.com/photos/47445767@N05/40977458475
uraninite:
- path: pitchblende/1.jpg
  commons_file_name: Pechblende Pribram.jpg
  author: Weirdmeister
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Pechblende_Pribram.jpg
uranophane:
- path: uranophane/1.jpg
  commons_file_name: Uranophane.jpg
  author: Photograph by Andrew Silver
  licence: Public domain
  licence_url: ''
  source_url: https://commons.wikimedia.org/wiki/File:Uranophane.jpg
uvarovite:
- path: uvarovite/1.jpg
  commons_file_name: Uvarovite-tuc09103c.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Uvarovite-tuc09103c.jpg
uvite:
- path: uvite/1.jpg
  commons_file_name: Uvite-146920.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Uvite-146920.jpg
vanadinite:
- path: vanadinite/1.jpg
  commons_file_name: Vanadinite - ACF mine, Mibladen, Morocco.jpg
  author: Ivar Leidus
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Vanadinite_-_ACF_mine,_Mibladen,_Morocco.jpg
- path: vanadinite/2.jpg
  commons_file_name: Mibladene Vanadinite.jpg
  author: Didier Descouens
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Mibladene_Vanadinite.jpg
- path: vanadinite/3.jpg
  commons_file_name: Vanadinit.png
  author: Kraemerplatz
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Vanadinit.png
variscite:
- path: variscite/1.jpg
  commons_file_name: Variscite.jpg
  author: Didier Descouens
  licence: CC BY 3.0
  licence_url: https://creativecommons.org/licenses/by/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Variscite.jpg
vesuvianite:
- path: vesuvianite/2.jpg
  commons_file_name: VesuvianiteMexique.jpg
  author: Didier Descouens
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:VesuvianiteMexique.jpg
- path: vesuvianite/3.jpg
  commons_file_name: Spurrite, Vesuvianite-1312024.jpg
  author: John Sobolewski (JSS)
  licence: Public domain
  licence_url: ''
  source_url: https://commons.wikimedia.org/wiki/File:Spurrite,_Vesuvianite-1312024.jpg
vivianite:
- path: vivianite/2.jpg
  commons_file_name: Vivianite-22431 (Henk Smeets, tomeikminerals).jpg
  author: Henk Smeets – tomeikminerals.com
  licence: CC BY 4.0
  licence_url: https://creativecommons.org/licenses/by/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Vivianite-22431_(Henk_Smeets,_tomeikminerals).jpg
- path: vivianite/3.jpg
  commons_file_name: Metavivianite Pavel-Kartashov.jpg
  author: VivianN Z
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Metavivianite_Pavel-Kartashov.jpg
watermelon-tourmaline:
- path: watermelon-tourmaline/1.jpg
  commons_file_name: Tourmaline-121240.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Tourmaline-121240.jpg
- path: watermelon-tourmaline/2.jpg
  commons_file_name: Maine Mineral and Gem Museum, Bethel - Elbaite tourmaline - watermelon tourmaline.jpg
  author: Graeme Churchard
  licence: CC BY 2.0
  licence_url: https://creativecommons.org/licenses/by/2.0/
  source_url: https://commons.wikimedia.org/wiki/File:Maine_Mineral_and_Gem_Museum,_Bethel_-_Elbaite_tourmaline_-_watermelon_tourmaline.jpg
wavellite:
- path: wavellite/1.jpg
  commons_file_name: Wavellite-162460.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Wavellite-162460.jpg
- path: wavellite/2.jpg
  commons_file_name: Wavellit-Quarz-Limonit, Ansicht 2.jpg
  author: Lodewicus de Honsvels
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Wavellit-Quarz-Limonit,_Ansicht_2.jpg
white-agate:
- path: white-agate/1.jpg
  commons_file_name: Agate-162436.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Agate-162436.jpg
willemite:
- path: willemite/1.jpg
  commons_file_name: Willemite-130544.jpg
  author: Christian Rewitzer
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Willemite-130544.jpg
witherite:
- path: witherite/1.jpg
  commons_file_name: Witherite Barium carbonate South Moor Colliery Durham England.jpg
  author: Dave Dyet http://www.shutterstone.com http://www.dyet.com
  licence: Public domain
  licence_url: ''
  source_url: https://commons.wikimedia.org/wiki/File:Witherite_Barium_carbonate_South_Moor_Colliery_Durham_England.jpg
wolframite:
- path: wolframite/1.jpg
  commons_file_name: Wolframiteportugal2.jpg
  author: Didier Descouens
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Wolframiteportugal2.jpg
wollastonite:
- path: wollastonite/1.jpg
  commons_file_name: Pseudowollastonite.jpg
  author: David Hospital
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Pseudowollastonite.jpg
- path: wollastonite/2.jpg
  commons_file_name: Wollastonite madagascar.jpg
  author: Didier Descouens
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Wollastonite_madagascar.jpg
wulfenite:
- path: wulfenite/1.jpg
  commons_file_name: Wulfenite - Red Cloud mine, La Paz Co., Arizona, USA.jpg
  author: Ivar Leidus
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Wulfenite_-_Red_Cloud_mine,_La_Paz_Co.,_Arizona,_USA.jpg
zeolite:
- path: zeolite/1.jpg
  commons_file_name: Natroliteinde1.jpg
  author: Didier Descouens
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Natroliteinde1.jpg
zincite:
- path: zincite/1.jpg
  commons_file_name: Zincite from Arizona.jpg
  author: cobalt123
  licence: CC BY-SA 2.0
  licence_url: https://creativecommons.org/licenses/by-sa/2.0/
  source_url: https://commons.wikimedia.org/wiki/File:Zincite_from_Arizona.jpg
- path: zincite/2.jpg
  commons_file_name: Zincite with franklinite (GeoDIL number - 1556).jpg
  author: Darla Sondrol
  licence: CC0
  licence_url: https://creativecommons.org/publicdomain/zero/1.0/
  source_url: https://commons.wikimedia.org/wiki/File:Zincite_with_franklinite_(GeoDIL_number_-_1556).jpg
zircon:
- path: zircon/1.jpg
  commons_file_name: Zircon-dtn1a.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Zircon-dtn1a.jpg
- path: zircon/2.jpg
  commons_file_name: Moscow-zircon.jpg
  author: Ivtorov
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Moscow-zircon.jpg
- path: zircon/3.jpg
  commons_file_name: Zircon-216651.jpg
  author: Robert M. Lavinsky
  licence: CC BY-SA 3.0
  licence_url: https://creativecommons.org/licenses/by-sa/3.0/
  source_url: https://commons.wikimedia.org/wiki/File:Zircon-216651.jpg
zoisite:
- path: zoisite/1.jpg
  commons_file_name: Zoïsite.jpg
  author: Didier Descouens
  licence: CC BY-SA 4.0
  licence_url: https://creativecommons.org/licenses/by-sa/4.0/
  source_url: https://commons.wikimedia.org/wiki/File:Zo%C3%AFsite.jpg
