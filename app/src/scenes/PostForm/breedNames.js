// Each is "English|Portuguese|other names…", or one name for both. The commonest come first.
export const MIXED =
  "Mixed/unknown|Sem raça definida (SRD)|vira-lata|viralata|mestiço|rafeiro|caramelo|não sei|desconhecida|mutt|mongrel|crossbreed|moggy";

export const BREEDS = {
  dog: `Shih Tzu|Shih Tzu|shitzu; Labrador Retriever|Labrador; Yorkshire Terrier|Yorkshire|yorkie;
    Poodle|Poodle|caniche; Pit Bull|Pit Bull|pitbull; German Shepherd|Pastor Alemão|alsatian;
    Golden Retriever; Pinscher; Chihuahua; French Bulldog|Buldogue Francês|frenchie;
    Pomeranian|Spitz Alemão|lulu da pomerânia; Dachshund|Dachshund|salsicha|teckel|sausage dog;
    Lhasa Apso; Maltese|Maltês; Pug; Beagle; Border Collie; Rottweiler; Schnauzer; Boxer;
    Siberian Husky|Husky Siberiano; Cocker Spaniel; English Bulldog|Buldogue Inglês; Chow Chow;
    Akita; American Bully; Australian Cattle Dog|Boiadeiro Australiano|blue heeler;
    Australian Shepherd|Pastor Australiano; Basset Hound; Belgian Malinois|Pastor Belga;
    Bernese Mountain Dog|Boiadeiro Bernês; Bichon Frise|Bichon Frisé; Boston Terrier;
    Brazilian Terrier|Fox Paulistinha; Bull Terrier; Cane Corso; Cavalier King Charles Spaniel;
    Corgi; Dalmatian|Dálmata; Dobermann; Fila Brasileiro; Great Dane|Dogue Alemão;
    Greyhound|Galgo; Jack Russell Terrier; Mastiff|Mastim; Pekingese|Pequinês; Podengo; Pointer;
    Saint Bernard|São Bernardo; Samoyed|Samoieda; Shar-Pei|Shar-Pei|sharpei; Shiba Inu;
    Staffordshire Terrier; Weimaraner; West Highland Terrier; Whippet`,
  cat: `Siamese|Siamês; Persian|Persa; Domestic Shorthair|Pelo Curto Doméstico; Maine Coon;
    Domestic Longhair|Pelo Longo Doméstico; Angora|Angorá; Ragdoll; Bengal; Sphynx;
    British Shorthair; Abyssinian|Abissínio; Birman|Sagrado da Birmânia; Burmese|Birmanês;
    Exotic Shorthair|Exótico; Himalayan|Himalaio; Norwegian Forest|Norueguês da Floresta;
    Russian Blue|Azul Russo; Scottish Fold`,
  other: `Rabbit|Coelho|bunny; Cockatiel|Calopsita|caturra; Parrot|Papagaio;
    Parakeet|Periquito|budgie; Canary|Canário; Guinea pig|Porquinho-da-índia; Hamster;
    Ferret|Furão; Tortoise|Jabuti; Turtle|Tartaruga; Chicken|Galinha; Horse|Cavalo`,
};
