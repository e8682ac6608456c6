import django.contrib.postgres.fields
import django.core.validators
import django.db.models.deletion
import django.db.models.functions.text
import django.utils.timezone
import druzy.core.validators
import uuid
from django.db import migrations, models


class Migration(migrations.Migration):

    initial = True

    dependencies = [
        ('photos', '0001_initial'),
    ]

    operations = [
        migrations.CreateModel(
            name='Crystal',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('updated_at', models.DateTimeField(auto_now=True)),
                ('slug', models.SlugField(editable=False, max_length=100, unique=True)),
                ('name', models.CharField(max_length=60)),
                ('aliases', django.contrib.postgres.fields.ArrayField(base_field=models.CharField(max_length=60), blank=True, default=list, size=None)),
                ('summary', models.CharField(max_length=60)),
                ('description', models.TextField(max_length=1000)),
                ('colours', django.contrib.postgres.fields.ArrayField(base_field=models.CharField(choices=[('red', 'Red'), ('orange', 'Orange'), ('yellow', 'Yellow'), ('green', 'Green'), ('blue', 'Blue'), ('purple', 'Purple'), ('pink', 'Pink'), ('brown', 'Brown'), ('black', 'Black'), ('white', 'White'), ('grey', 'Grey'), ('colourless', 'Colourless'), ('gold', 'Gold'), ('silver', 'Silver'), ('multicolour', 'Multicolour')]), size=None)),
                ('variety_of', models.CharField(blank=True, max_length=60)),
                ('is_man_made', models.BooleanField(default=False)),
                ('identifiable', models.BooleanField(default=False, editable=False)),
                ('hardness_min', models.FloatField(validators=[django.core.validators.MinValueValidator(1), django.core.validators.MaxValueValidator(10)])),
                ('hardness_max', models.FloatField(validators=[django.core.validators.MinValueValidator(1), django.core.validators.MaxValueValidator(10)])),
                ('specific_gravity_min', models.FloatField(validators=[django.core.validators.MinValueValidator(0.1), django.core.validators.MaxValueValidator(23)])),
                ('specific_gravity_max', models.FloatField(validators=[django.core.validators.MinValueValidator(0.1), django.core.validators.MaxValueValidator(23)])),
                ('composition', models.CharField(max_length=100)),
                ('streak', models.CharField(choices=[('white', 'White'), ('grey', 'Grey'), ('black', 'Black'), ('brown', 'Brown'), ('red', 'Red'), ('orange', 'Orange'), ('yellow', 'Yellow'), ('green', 'Green'), ('blue', 'Blue'), ('pink', 'Pink'), ('purple', 'Purple'), ('unknown', 'Unknown')])),
                ('lustres', django.contrib.postgres.fields.ArrayField(base_field=models.CharField(choices=[('vitreous', 'Vitreous'), ('metallic', 'Metallic'), ('pearly', 'Pearly'), ('silky', 'Silky'), ('waxy', 'Waxy'), ('resinous', 'Resinous'), ('greasy', 'Greasy'), ('adamantine', 'Adamantine'), ('dull', 'Dull')]), size=None)),
                ('transparencies', django.contrib.postgres.fields.ArrayField(base_field=models.CharField(choices=[('transparent', 'Transparent'), ('translucent', 'Translucent'), ('opaque', 'Opaque')]), size=None)),
                ('crystal_system', models.CharField(choices=[('cubic', 'Cubic'), ('tetragonal', 'Tetragonal'), ('hexagonal', 'Hexagonal'), ('trigonal', 'Trigonal'), ('orthorhombic', 'Orthorhombic'), ('monoclinic', 'Monoclinic'), ('triclinic', 'Triclinic'), ('amorphous', 'Amorphous'), ('mixed', 'Mixed')])),
                ('magnetism', models.CharField(choices=[('none', 'None'), ('weak', 'Weak'), ('strong', 'Strong')])),
                ('water_rating', models.CharField(choices=[('safe', 'Safe'), ('caution', 'Caution'), ('avoid', 'Avoid'), ('unknown', 'Unknown')])),
                ('sunlight_rating', models.CharField(choices=[('safe', 'Safe'), ('caution', 'Caution'), ('avoid', 'Avoid'), ('unknown', 'Unknown')])),
                ('toxicity_rating', models.CharField(choices=[('safe', 'Safe'), ('caution', 'Caution'), ('toxic', 'Toxic'), ('unknown', 'Unknown')])),
                ('toxicity_note', models.TextField(blank=True, max_length=500)),
                ('care_tips', models.TextField(max_length=500)),
                ('properties', models.TextField(help_text='What tradition says of the stone.', max_length=1000)),
                ('chakra_tags', django.contrib.postgres.fields.ArrayField(base_field=models.CharField(choices=[('root', 'Root'), ('sacral', 'Sacral'), ('solar_plexus', 'Solar Plexus'), ('heart', 'Heart'), ('throat', 'Throat'), ('third_eye', 'Third Eye'), ('crown', 'Crown')]), blank=True, default=list, size=None)),
                ('intention_tags', django.contrib.postgres.fields.ArrayField(base_field=models.CharField(choices=[('calm', 'Calm'), ('sleep', 'Sleep'), ('protection', 'Protection'), ('love', 'Love'), ('abundance', 'Abundance'), ('confidence', 'Confidence'), ('clarity', 'Clarity'), ('creativity', 'Creativity'), ('grounding', 'Grounding'), ('intuition', 'Intuition'), ('energy', 'Energy'), ('communication', 'Communication'), ('change', 'Change'), ('joy', 'Joy')]), blank=True, default=list, size=None)),
                ('zodiac_signs', django.contrib.postgres.fields.ArrayField(base_field=models.CharField(choices=[('aries', 'Aries'), ('taurus', 'Taurus'), ('gemini', 'Gemini'), ('cancer', 'Cancer'), ('leo', 'Leo'), ('virgo', 'Virgo'), ('libra', 'Libra'), ('scorpio', 'Scorpio'), ('sagittarius', 'Sagittarius'), ('capricorn', 'Capricorn'), ('aquarius', 'Aquarius'), ('pisces', 'Pisces')]), blank=True, default=list, size=None)),
                ('origins', django.contrib.postgres.fields.ArrayField(base_field=models.CharField(max_length=60), blank=True, default=list, size=None)),
                ('ethical_notes', models.TextField(blank=True, max_length=1000)),
                ('ethical_sources', models.JSONField(blank=True, default=list)),
                ('treatments', django.contrib.postgres.fields.ArrayField(base_field=models.CharField(max_length=200), blank=True, default=list, size=None)),
                ('imitations', django.contrib.postgres.fields.ArrayField(base_field=models.CharField(max_length=200), blank=True, default=list, size=None)),
                ('artwork', models.JSONField()),
            ],
            options={
                'constraints': [models.UniqueConstraint(django.db.models.functions.text.Lower('name'), name='crystal_name_is_unique'), models.CheckConstraint(condition=models.Q(('hardness_min__lte', models.F('hardness_max'))), name='crystal_hardness_is_ordered'), models.CheckConstraint(condition=models.Q(('specific_gravity_min__lte', models.F('specific_gravity_max'))), name='crystal_specific_gravity_is_ordered')],
            },
        ),
        migrations.CreateModel(
            name='CrystalPhoto',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('updated_at', models.DateTimeField(auto_now=True)),
                ('position', models.PositiveSmallIntegerField()),
                ('author', models.CharField(max_length=200)),
                ('licence', models.CharField(max_length=60)),
                ('licence_url', models.URLField(blank=True, validators=[druzy.core.validators.validate_http_url])),
                ('source_url', models.URLField(blank=True, max_length=500, validators=[druzy.core.validators.validate_http_url])),
                ('commons_file_name', models.CharField(blank=True, max_length=255)),
                ('crystal', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='photos', to='guide.crystal')),
                ('photo', models.ForeignKey(on_delete=django.db.models.deletion.PROTECT, related_name='crystal_photos', to='photos.photo')),
            ],
            options={
                'ordering': ['position', 'created_at'],
                'constraints': [models.UniqueConstraint(fields=('crystal', 'photo'), name='crystal_photo_is_unique')],
            },
        ),
        migrations.CreateModel(
            name='SimilarCrystal',
            fields=[
                ('id', models.BigAutoField(auto_created=True, primary_key=True, serialize=False, verbose_name='ID')),
                ('distinction', models.CharField(max_length=200)),
                ('crystal', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='similar_crystals', to='guide.crystal')),
                ('look_alike', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='+', to='guide.crystal')),
            ],
            options={
                'ordering': ['id'],
                'constraints': [models.UniqueConstraint(fields=('crystal', 'look_alike'), name='similar_crystal_is_unique'), models.CheckConstraint(condition=models.Q(('crystal', models.F('look_alike')), _negated=True), name='similar_crystal_is_another')],
            },
        ),
    ]
