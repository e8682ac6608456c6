import django.contrib.postgres.indexes
import django.core.validators
import django.db.models.deletion
import django.db.models.functions.text
import django.utils.timezone
import druzy.core.validators
import uuid
from django.contrib.postgres.operations import TrigramExtension
from django.db import migrations, models


class Migration(migrations.Migration):

    initial = True

    dependencies = [
        ('guide', '0001_initial'),
        ('photos', '0001_initial'),
    ]

    operations = [
        TrigramExtension(),
        migrations.CreateModel(
            name='Article',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('updated_at', models.DateTimeField(auto_now=True)),
                ('title', models.CharField(max_length=120)),
                ('body', models.TextField(help_text='Markdown.', max_length=20000)),
                ('kind', models.CharField(choices=[('news', 'News'), ('industry', 'Industry'), ('tip', 'Tip')])),
                ('source_org', models.CharField(blank=True, max_length=100)),
                ('source_url', models.URLField(blank=True, max_length=500, validators=[druzy.core.validators.validate_http_url])),
                ('published_at', models.DateTimeField(default=django.utils.timezone.now)),
                ('cover_crystal', models.ForeignKey(null=True, on_delete=django.db.models.deletion.SET_NULL, related_name='articles', to='guide.crystal')),
                ('cover_photo', models.ForeignKey(null=True, on_delete=django.db.models.deletion.PROTECT, related_name='articles', to='photos.photo')),
            ],
            options={
                'indexes': [models.Index(fields=['published_at', 'id'], name='article_published_at_index'), django.contrib.postgres.indexes.GinIndex(django.contrib.postgres.indexes.OpClass(django.db.models.functions.text.Upper('title'), 'gin_trgm_ops'), django.contrib.postgres.indexes.OpClass(django.db.models.functions.text.Upper('body'), 'gin_trgm_ops'), django.contrib.postgres.indexes.OpClass(django.db.models.functions.text.Upper('source_org'), 'gin_trgm_ops'), name='article_search_index')],
                'constraints': [models.CheckConstraint(condition=models.Q(models.Q(('kind', 'industry'), _negated=True), models.Q(models.Q(('source_org', ''), _negated=True), models.Q(('source_url', ''), _negated=True)), _connector='OR'), name='industry_article_has_source')],
            },
        ),
        migrations.CreateModel(
            name='Horoscope',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('updated_at', models.DateTimeField(auto_now=True)),
                ('month', models.CharField(max_length=7, validators=[django.core.validators.RegexValidator('^[0-9]{4}-(0[1-9]|1[0-2])$', 'Enter a month such as 2027-01.')])),
                ('sign', models.CharField(choices=[('aries', 'Aries'), ('taurus', 'Taurus'), ('gemini', 'Gemini'), ('cancer', 'Cancer'), ('leo', 'Leo'), ('virgo', 'Virgo'), ('libra', 'Libra'), ('scorpio', 'Scorpio'), ('sagittarius', 'Sagittarius'), ('capricorn', 'Capricorn'), ('aquarius', 'Aquarius'), ('pisces', 'Pisces')])),
                ('text', models.TextField(max_length=1000)),
                ('crystal', models.ForeignKey(null=True, on_delete=django.db.models.deletion.SET_NULL, related_name='horoscopes', to='guide.crystal')),
            ],
            options={
                'constraints': [models.UniqueConstraint(fields=('month', 'sign'), name='horoscope_is_unique')],
            },
        ),
    ]
